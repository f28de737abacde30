/**
 * Every paged list answers with `items` and `next`. A cursor is a position in the list's own order,
 * written as a JSON array in base64url. Clients pass it back and never read it.
 */
import { Id, text } from '@clubmatch/contract/fields';
import { type ArkErrors, type } from 'arktype';
import { type RawBuilder, sql } from 'kysely';
import { Refusal } from './refusal';

type Position = (string | number | Date)[];

export const cursorAt = (position: Position) =>
  Buffer.from(
    JSON.stringify(position.map((part) => (part instanceof Date ? part.getTime() : part))),
  ).toString('base64url');

const Json = type('string.json.parse');
const Count = type('0 <= number.integer <= 100000000000000');
const ByNumber = Json.to([Count]);
const ByTime = Json.to([Count, Id]);
const ByName = Json.to([text(500, 0), text(40)]);

function positionIn<Parts>(cursor: string, read: (json: string) => Parts | ArkErrors): Parts {
  const position = read(Buffer.from(cursor, 'base64url').toString());
  if (position instanceof type.errors) {
    throw new Refusal('invalid_input', { fields: { cursor: { code: 'invalid' } } });
  }
  return position;
}

/** For a list in the order of one number: a serial id, or how many rows come before. */
export const numberIn = (cursor: string | undefined) =>
  cursor ? positionIn(cursor, ByNumber)[0] : undefined;

/**
 * The condition for a list in the order of a time and an id, in which new rows never shift a page.
 * `columns` names those two; `<` is for a list with the latest first.
 */
export function pastTime(
  cursor: string | undefined,
  columns: RawBuilder<unknown>,
  direction: '<' | '>',
): RawBuilder<boolean> {
  if (!cursor) return sql.lit(true);
  const [time, id] = positionIn(cursor, ByTime);
  return sql`(${columns}) ${sql.raw(direction)} (${new Date(time)}, ${id})`;
}

/** The same for an alphabetical list, in the order of a name and a text that tells namesakes apart. */
export function pastName(
  cursor: string | undefined,
  columns: RawBuilder<unknown>,
): RawBuilder<boolean> {
  if (!cursor) return sql.lit(true);
  const [name, key] = positionIn(cursor, ByName);
  return sql`(${columns}) > (${name}, ${key})`;
}

/** Ask the database for `size + 1` rows: the extra one shows that there is a next page. */
export function pageOf<Row>(rows: Row[], size: number, positionOf: (last: Row) => Position) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last ? cursorAt(positionOf(last)) : null };
}

/** One page of a list that was ranked in memory. */
export function pageFrom<Item>(all: Item[], size: number, cursor: string | undefined) {
  const start = numberIn(cursor) ?? 0;
  return pageOf(all.slice(start, start + size + 1), size, () => [start + size]);
}
