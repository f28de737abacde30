import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { useDisputes } from '../results/queries';
import { useReports } from '../safety/queries';

/** For the end of the rows that lead to what awaits an admin. Nothing where there is none. */
export function useOpenBadges(): Record<string, ReactNode> {
  const { t } = useTranslation();
  const [reports, disputes] = [useReports().data?.total ?? 0, useDisputes().data?.total ?? 0];
  const badge = (count: number) =>
    count ? <Badge tone="caution" label={t('admin.waiting', { count })} /> : undefined;
  return { reports: badge(reports), disputes: badge(disputes), all: badge(reports + disputes) };
}

/** An admin's way from Profile to Club admin. */
export function AdminRow() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('admin.title')}
        trailing={useOpenBadges().all}
        onPress={() => router.push('/admin')}
      />
    </RowGroup>
  );
}
