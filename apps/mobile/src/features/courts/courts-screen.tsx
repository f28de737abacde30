import type { Court } from '@clubmatch/contract/courts';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Table } from '@/ui/table';
import { CourtSheet } from './court-sheet';
import { useCourts } from './queries';

export function CourtsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCourts();
  const courts = query.data?.items;
  const [open, setOpen] = useState<{ court?: Court }>();

  const hours = (court: Court) => `${court.opens}–${court.closes}`;
  const linked = (court: Court) =>
    format.list(
      (courts ?? []).filter(({ id }) => court.linkedIds.includes(id)).map(({ name }) => name),
    );
  const summary = (court: Court) =>
    [
      t(`sport.${court.sport}`),
      hours(court),
      linked(court) && t('courts.admin.linkedTo', { courts: linked(court) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      wide
      scroll={false}
      title={t('courts.admin.title')}
      back="/admin"
      footer={
        <Button
          icon={Plus}
          label={t('courts.admin.add')}
          disabled={!courts}
          onPress={() => setOpen({})}
        />
      }
    >
      <Table
        query={query}
        items={courts}
        keyOf={({ id }) => id}
        onPress={(court) => setOpen({ court })}
        columns={[
          { title: t('courts.admin.name'), cell: ({ name }) => name },
          { title: t('courts.admin.sport'), cell: ({ sport }) => t(`sport.${sport}`) },
          { title: t('courts.admin.hours'), cell: hours },
          { title: t('courts.admin.linked'), cell: linked },
        ]}
        renderCompact={(court) => <ListRow title={court.name} subtitle={summary(court)} />}
        empty={
          <EmptyState
            icon={LandPlot}
            title={t('courts.admin.emptyTitle')}
            message={t('courts.admin.emptyMessage')}
          />
        }
      />
      {open && courts && (
        <CourtSheet court={open.court} courts={courts} onClose={() => setOpen(undefined)} />
      )}
    </Screen>
  );
}
