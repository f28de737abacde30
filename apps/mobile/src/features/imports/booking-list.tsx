import type { BookingChanges } from '@clubmatch/contract/import-files';
import { courtLabel } from '@clubmatch/domain/court-labels';
import { useFormat } from '@/i18n/format';
import { ListRow } from '@/ui/list-row';
import { ShortList } from './short-list';

type ListProps = { title: string; changes: BookingChanges; list: 'added' | 'removed' };

export function BookingList({ title, changes, list }: ListProps) {
  const format = useFormat();
  const names = new Map(
    changes.courts.map((court) => [court.id, courtLabel(court, changes.courts)]),
  );
  return (
    <ShortList
      title={title}
      list={changes[list]}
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
