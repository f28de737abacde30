import type { BookingChanges } from '@clubmatch/contract/import-files';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { useFormat } from '@/i18n/format';
import { ListRow } from '@/ui/list-row';
import { ShortList } from './short-list';

type ListProps = { title: string; report: BookingChanges; list: 'added' | 'removed' };

export function BookingList({ title, report, list }: ListProps) {
  const format = useFormat();
  const names = new Map(report.courts.map((court) => [court.id, courtLabel(court, report.courts)]));
  return (
    <ShortList
      title={title}
      list={report[list]}
      row={({ courtId, start, end }, key) => (
        <ListRow
          key={key}
          title={names.get(courtId) ?? ''}
          subtitle={`${format.day(start)} · ${format.range(start, end)}`}
        />
      )}
    />
  );
}
