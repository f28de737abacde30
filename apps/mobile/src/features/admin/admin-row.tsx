import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useReports } from '../safety/queries';

/** For the end of a row that leads to the reports. Nothing if there are none. */
export function useReportsBadge() {
  const { t } = useTranslation();
  const count = useReports().data?.total;
  return count ? <Badge tone="caution" label={t('safety.queue.open', { count })} /> : undefined;
}

/** An admin's way from Profile to Club admin. */
export function AdminRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('admin.title')}
        trailing={useReportsBadge()}
        onPress={() => router.push('/admin')}
      />
    </RowGroup>
  );
}
