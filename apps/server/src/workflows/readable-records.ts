/**
 * Turns a member's stored rows into what they can read: names for ids, and the club's clock for
 * times.
 */
import { Id } from '@clubmatch/contract/fields';
import { clockTime } from '@clubmatch/domain/dates';
import { FORMER_MEMBER, NEUTRAL_NAME } from '@clubmatch/domain/names';
import { blocksOf } from '@clubmatch/domain/slots';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { mayMeet } from '../features/members/reach';
import type { ClubScope } from '../platform/database/scopes';
import type { StoredRow } from './belongings';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** The columns that can hold the id of a person, duo, court, series or match. */
const REFERENCE = /_id$|_by$|^member_[ab]$|^guest_of$/;
const INSTANT = /_at$|_until$|^since$/;

/** Such a column can also hold a word, as `confirmed_by` does. */
const isReference = ([column, value]: [string, unknown]) =>
  REFERENCE.test(column) && Id.allows(value);

/** Whoever the member may not meet has a neutral name here too. Only their own matches have one. */
async function namesOf(scope: ClubScope, memberId: string, ids: unknown[]) {
  const nameIn = (column: string) => sql`(
    select case when display_name is null then ${FORMER_MEMBER.en}
      when ${mayMeet({ ...scope, memberId }, 'named.id')} then display_name else ${NEUTRAL_NAME.en} end
    from member named where named.id = ${sql.ref(column)})`;
  const team = (side: string) => sql`(
    select string_agg(${nameIn('player.memberId')}, ' & ') from match_player player
    where match_id = match.id and side = ${side})`;
  const { rows } = await sql<{ id: string; name: string }>`
    with asked (id) as (select unnest(${ids}::uuid[]))
    select id, ${nameIn('member.id')} as name from member join asked using (id)
    union all select id, ${nameIn('duo.memberA')} || ' & ' || ${nameIn('duo.memberB')} from duo join asked using (id)
    union all select id, name from court join asked using (id)
    union all select id, name from series join asked using (id)
    union all select id, sport || ': ' || ${team('a')} || ' against ' || ${team('b')} from match join asked using (id)
      where id in (select match_id from match_player where member_id = ${memberId})`.execute(
    scope.db,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

const hoursOf = (week: number[]) =>
  blocksOf(week).map(({ weekday, from, to }) => `${WEEKDAYS[weekday]} ${from}-${to}`);

export async function readableRecords(
  scope: ClubScope,
  memberId: string,
  records: Record<string, StoredRow[]>,
) {
  const cells = Object.values(records).flatMap((rows) => rows.flatMap(Object.entries));
  const ids = new Set(cells.filter(isReference).map(([, id]): unknown => id));
  const names = await namesOf(scope, memberId, [...ids]);

  function readable([column, value]: [string, unknown]): [string, unknown] {
    const name = isReference([column, value]) && names.get(value as string);
    if (name) return [column.replace(/_id$/, ''), name];
    if (column === 'days') return ['hours', hoursOf(value as number[])];
    if (column === 'weekdays') return [column, (value as number[]).map((day) => WEEKDAYS[day])];
    if (column.endsWith('_minute'))
      return [column.replace(/minute$/, 'time'), clockTime(value as number)];
    if (INSTANT.test(column) && typeof value === 'string')
      return [column, toClubIso(scope.zone, new Date(value))];
    return [column, value];
  }
  return Object.fromEntries(
    Object.entries(records)
      .filter(([, rows]) => rows.length > 0)
      .map(([table, rows]) => [
        table,
        rows.map((row) => Object.fromEntries(Object.entries(row).map(readable))),
      ]),
  );
}
