import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useEvenings } from './queries';

/** In Profile, for an organiser who is no admin. */
export function OrganiserRow() {
  const { t } = useTranslation();
  const { isAdmin } = useMe();
  const mayPlan = useEvenings().data?.mayPlan;
  if (isAdmin || !mayPlan) return null;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarDays}
        title={t('evenings.listTitle')}
        subtitle={t('evenings.youOrganise')}
        onPress={() => router.push('/evenings')}
      />
    </RowGroup>
  );
}
