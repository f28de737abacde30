/**
 * What other plans mean for a group: its courts' matches, its regulars' other matches, and
 * holidays.
 */
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { recordBookedCourt } from '../courts/holds';
import type { MatchState, MatchSubscriber } from '../matches/life/events';
import { applyAnswers, ofMembers, readAnswers } from './answers';
import { leaveCourts, readCourts } from './courts';
import { startFilling } from './reviewing';

const courtOfMatch = ({ db }: ClubScope, { id }: MatchState) =>
  db.updateTable('game').where('matchId', '=', id).where('dateId', 'is not', null);

/** Their time may have come free, and then their answer counts again. */
const answerAgain = (scope: ClubScope, { match }: { match: MatchState }) =>
  applyAnswers(scope, ofMembers(match.players.map(({ id }) => id)));

/** A full court is the group's own again, so that its reserves come first after the next drop-out. */
const closeToClub = (scope: ClubScope, match: MatchState) =>
  courtOfMatch(scope, match)
    .set({ openToClub: false, playsShort: false })
    .returning('courtIds')
    .executeTakeFirst();

export const groups: MatchSubscriber = {
  async scheduled(scope, { match }) {
    const [fixedCourt] = (await closeToClub(scope, match))?.courtIds ?? [];
    if (!fixedCourt) return;
    // If that court is gone, or others have recorded it too, the match keeps the one that it holds.
    await recordBookedCourt(scope, match.id, fixedCourt).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
  },

  moved: answerAgain,

  seatsFreed: (scope, memberIds) => applyAnswers(scope, ofMembers(memberIds)),

  async calledOff(scope, event) {
    const { match } = event;
    if (match.endsAt <= scope.now) return;
    await courtOfMatch(scope, match).set({ playsShort: false }).execute();
    await answerAgain(scope, event);
  },

  async droppedOut(scope, event) {
    const { match } = event;
    // Whoever agreed to play with three is asked again, now that they are fewer.
    const court = await courtOfMatch(scope, match)
      .set({ playsShort: false })
      .returning(['id', 'dateId'])
      .executeTakeFirst();
    if (!court?.dateId) return answerAgain(scope, event);
    // Reserves who heard of an earlier free seat hear of this one too.
    await sql`
      delete from game_seat
      where game_id = ${court.id} and state = 'told'
        and member_id = any (group_behind(club_id, game_id))`.execute(scope.db);
    await startFilling(scope, court.dateId, match.startsAt);
  },

  async substituted(scope, { match }) {
    if (!match.players.some(({ droppedOut }) => droppedOut)) await closeToClub(scope, match);
  },
};

/** After a change to the member's holidays. One that comes after the deadline gives their place up. */
export async function followHolidays(scope: ClubScope, memberId: string): Promise<void> {
  const own = ofMembers([memberId]);
  await applyAnswers(scope, own);
  const placed = await readAnswers(
    scope,
    sql`${own} and date.status = 'full' and date.starts_at > ${scope.now}`,
  );
  const away = placed.flatMap(({ answer, dateId: id }) => (answer === 'away' ? { id } : []));
  if (away.length > 0) await leaveCourts(scope, await readCourts(scope, away), memberId);
}
