import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { GroupCard } from './group-card';
import { useGroups } from './queries';

export function GroupsScreen() {
  const { t } = useTranslation();
  const query = useGroups();
  return (
    <Screen
      title={t('groups.title')}
      back="/agenda"
      onRefresh={query.refresh}
      footer={
        <Button icon={Plus} label={t('groups.start')} onPress={() => router.push('/group/new')} />
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Users} title={t('groups.none')} message={t('groups.noneHint')} />
          ) : (
            items.map((group) => <GroupCard key={group.id} group={group} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
