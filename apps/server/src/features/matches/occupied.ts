/** Whether members are occupied. The `occupation` view says what takes their time. */
import type { Span } from '@clubmatch/domain/moments';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';

/** What stands in the way of each kind of plan. An invitation stands in the way of none. */
const OBSTACLES = { match: sql`kind = 'match'`, seat: sql`kind in ('match', 'seat')` };

interface Wish<Id, Time> {
  kind: keyof typeof OBSTACLES;
  startsAt: Time;
  endsAt: Time;
  /** The game or match that is being asked about, which does not count against itself. */
  planId?: Id | null;
}

/** For use in a query: whether the member has another plan that stands in the way of this one. */
export function isOccupied(
  memberId: Expression<unknown> | string,
  {
    kind,
    startsAt,
    endsAt,
    planId = null,
  }: Wish<Expression<unknown> | string, Expression<unknown> | Date>,
): RawBuilder<boolean> {
  // No plan lasts a day. Saying so keeps the search away from history and from later weeks.
  // "offset 0" keeps the planner from reading all the club's plans before it picks this member's.
  return sql`exists (
    select from occupation taken
    where taken.member_id = ${memberId} and ${OBSTACLES[kind]} and plan_id is distinct from ${planId}
      and taken.starts_at > ${startsAt}::timestamptz - interval '1 day'
      and taken.ends_at < ${endsAt}::timestamptz + interval '1 day'
      and taken.starts_at < ${endsAt} and taken.ends_at > ${startsAt} offset 0)`;
}

export async function occupiedAmong(
  { db }: ClubScope,
  memberIds: string[],
  wish: Wish<string, Date>,
): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${memberIds}::uuid[]) asked (id)
    where ${isOccupied(sql.ref('asked.id'), wish)}`.execute(db);
  return rows.map(({ id }) => id);
}

interface Question extends Span {
  memberIds: string[];
}

/** Those of the questions for which some member is occupied, in one query. */
export async function clashingAmong<Asked extends Question>(
  { db }: ClubScope,
  questions: Asked[],
  wish: Pick<Wish<string, Date>, 'kind' | 'planId'>,
): Promise<Asked[]> {
  if (questions.length === 0) return [];
  const asked = questions.flatMap(({ memberIds, start, end }, place) =>
    memberIds.map((id) => ({ place, id, from: new Date(start), to: new Date(end) })),
  );
  const { rows } = await sql<{ place: number }>`
    select place from json_to_recordset(${JSON.stringify(asked)})
      as asked (place integer, id uuid, "from" timestamptz, "to" timestamptz)
    where ${isOccupied(sql`asked.id`, { ...wish, startsAt: sql`asked.from`, endsAt: sql`asked.to` })}`.execute(
    db,
  );
  const places = new Set(rows.map(({ place }) => place));
  return questions.filter((_, place) => places.has(place));
}
