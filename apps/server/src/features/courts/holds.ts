import type { MatchCourt } from '@clubmatch/contract/courts';
import { blocks } from '@clubmatch/domain/courts';
import { MINUTE } from '@clubmatch/domain/dates';
import { settle } from '@clubmatch/domain/holds';
import { type Span, durations } from '@clubmatch/domain/moments';
import type { Sport } from '@clubmatch/domain/sports';
import { type RawBuilder, sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { toSpan, toTimes } from '../../platform/times';
import { maybeOwnBooking, remindToCancel, tellOfLostCourts } from './notices';
import { loadCourtPlan } from './plan';

const LONGEST_MATCH = Math.max(...durations) * MINUTE;

async function settleIn(scope: ClubScope, period: Span): Promise<void> {
  const around = { start: period.start - LONGEST_MATCH, end: period.end + LONGEST_MATCH };
  const plan = await loadCourtPlan(scope, around);
  const held = new Map(plan.holds.map(({ matchId, courtId }) => [matchId, courtId]));
  const settled = settle(plan, period, +scope.now).filter(
    ({ matchId, courtId }) => !courtId || courtId !== held.get(matchId),
  );
  if (settled.length === 0) return;
  // The bound on the end keeps the join away from the club's history.
  const { rows } = await sql<{ matchId: string; lost: boolean }>`
    update court_hold set court_id = "courtId", full_until = to_timestamp("fullUntil" / 1000),
      former_court_id = coalesce(court_id, former_court_id)
    from json_to_recordset(${JSON.stringify(settled)})
      as settled ("matchId" uuid, "courtId" uuid, "fullUntil" float8, lost boolean)
    where match_id = "matchId" and ends_at > ${new Date(around.start)}
      and (court_id, full_until) is distinct from ("courtId", to_timestamp("fullUntil" / 1000))
    returning match_id, lost`.execute(scope.db);
  await tellOfLostCourts(
    scope,
    rows.filter(({ lost }) => lost).map(({ matchId }) => matchId),
  );
}

/** After any change to courts or bookings: moves holds off booked courts and onto freed ones. */
export async function settleHolds(scope: ClubScope): Promise<void> {
  const { last } = await scope.db
    .selectFrom('courtHold')
    .select(({ fn }) => fn.max<Date | null>('endsAt').as('last'))
    .executeTakeFirstOrThrow();
  if (last && last > scope.now) await settleIn(scope, { start: +scope.now, end: +last });
}

/** Claims a court for a newly scheduled match. Getting none is no error. */
export async function holdCourt(
  scope: ClubScope,
  match: { id: string; sport: Sport; span: Span },
): Promise<void> {
  const { id: matchId, sport, span } = match;
  const times = toTimes(span);
  await scope.db
    .insertInto('courtHold')
    .values({ matchId, sport, ...times })
    .execute();
  await settleIn(scope, span);
}

/** Lets a match's court go, to a match that had none if there is one. */
export async function releaseCourt(scope: ClubScope, matchId: string): Promise<void> {
  const released = await scope.db
    .deleteFrom('courtHold')
    .where('matchId', '=', matchId)
    .returningAll()
    .executeTakeFirst();
  if (!released) return;
  if (released.booked && released.startsAt > scope.now) await remindToCancel(scope, released);
  await settleIn(scope, toSpan(released));
}

/** Records the court that a match's players booked at the club, or with null that they booked none. */
export async function recordBookedCourt(
  scope: ClubScope & { memberId?: string },
  matchId: string,
  courtId: string | null,
): Promise<void> {
  const { db } = scope;
  const hold = await db
    .selectFrom('courtHold')
    .select(['sport', 'startsAt', 'endsAt', 'courtId', 'booked'])
    .where('matchId', '=', matchId)
    .executeTakeFirstOrThrow(notFound);
  const span = toSpan(hold);

  if (courtId) {
    const plan = await loadCourtPlan(scope, span);
    const court = plan.courts.find(({ id, sport }) => id === courtId && sport === hold.sport);
    if (!court) throw notFound();
    const rivals = plan.holds.filter(
      (other) => other.matchId !== matchId && blocks(other.courtId, court),
    );
    if (rivals.some(({ booked }) => booked)) throw new Refusal('court_booked_by_others');
    // A booking outranks a hold. Settling moves those of matches to come, and tells them if need be.
    const started = rivals.filter(({ start }) => start <= +scope.now).map((rival) => rival.matchId);
    await db
      .updateTable('courtHold')
      .set({ courtId: null })
      .where('matchId', '=', sql<string>`any(${started})`)
      .execute();
    await sql`set constraints one_match_per_court deferred`.execute(db);
  }

  await db
    .updateTable('courtHold')
    .set({
      courtId: courtId ?? (hold.booked ? null : hold.courtId),
      booked: courtId !== null,
      bookedBy: courtId && scope.memberId,
      formerCourtId: null,
      fullUntil: null,
    })
    .where('matchId', '=', matchId)
    .execute();
  // The court that it leaves is free for others too, and all of that lies within its own time.
  await settleIn(scope, span);
}

/** The court of the match in this column, for use in a select. */
export function courtOf(matchIdColumn: string, now: Date): RawBuilder<MatchCourt> {
  return sql`coalesce((
    select json_build_object(
      'state', case when hold.booked then 'booked' when hold.court_id is not null then 'held'
                    when hold.full_until >= ${now} then 'none' else 'unknown' end,
      'id', hold.court_id,
      'name', (select name from court where court.id = hold.court_id),
      'maybeOurs', ${maybeOwnBooking})
    from court_hold hold where hold.match_id = ${sql.ref(matchIdColumn)}
  ), '{"state": "unknown", "id": null, "name": null, "maybeOurs": null}')`;
}
