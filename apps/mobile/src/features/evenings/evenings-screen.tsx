import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { EveningCard } from './evening-card';
import { Organisers } from './organisers';
import { useEvenings } from './queries';
import { openEvening } from './sign-up';

export function EveningsScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const query = useEvenings();
  const plan = () => router.push('/evening/new');
  return (
    <Screen
      title={t('evenings.listTitle')}
      back="/find"
      onRefresh={query.refresh}
      footer={
        query.data?.mayPlan && <Button icon={Plus} label={t('evenings.plan')} onPress={plan} />
      }
    >
      <Loaded query={query}>
        {({ items, mayPlan, paused }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon={CalendarDays}
                title={t('evenings.none')}
                message={t(mayPlan ? 'evenings.noneForOrganiser' : 'evenings.noneHint')}
              />
            )}
            {items.map((evening) => (
              <EveningCard key={evening.id} evening={evening} linked />
            ))}
            {paused.length > 0 && (
              <Section title={t('evenings.paused')}>
                <RowGroup>
                  {paused.map(({ id, name }) => (
                    <ListRow key={id} title={name} onPress={() => openEvening(id)} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {isAdmin && <Organisers />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
