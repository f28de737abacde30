import { Id } from '@clubmatch/contract/fields';
import { Refusal } from '../../platform/refusal';

interface Position {
  startsAt: Date;
  id: string;
}

/** Matches are paged by their start and id, so that new results never shift a page. */
export function positionAt(cursor: string): Position {
  const [, time, id = ''] = /^(\d{1,13})_(.*)$/.exec(cursor) ?? [];
  if (!Id.allows(id)) {
    throw new Refusal('invalid_input', { fields: { cursor: { code: 'invalid' } } });
  }
  return { startsAt: new Date(Number(time)), id };
}

/** `rows` holds one more than a page when there is a next one. */
export function pageOf<Row extends Position, Item>(
  rows: Row[],
  size: number,
  toItem: (row: Row) => Item,
): { items: Item[]; next: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size).map(toItem),
    next: last ? `${Number(last.startsAt)}_${last.id}` : null,
  };
}
