/** What members and organisers do with one date. */
import type { ClubDate } from '@clubmatch/domain/dates';
import type { MemberScope } from '../../platform/database/scopes';
import { requireOpen } from '../../platform/may-do';
import { setSeats, takesPlayers } from '../games/game';
import { settleSeats } from '../games/seating';
import { endGame } from '../games/seats';
import { moveDate, restoreDate, skipDate } from '../series/dates';
import { isOff, requireOrganiser } from '../series/series';
import { applyAnswers, ofDates, ofMembers } from './answers';
import { leaveCourts, playersOn } from './courts';
import { type DateFacts, answerOf, courtOf, dateRefusals, readOwnDate } from './date-view';
import { groupKind } from './kind';
import { tellOfGroupDate } from './notices';

/** After the deadline, a latecomer gets a seat that is free, or waits behind those who sit out. */
async function waitForCourts(scope: MemberScope, { courts }: DateFacts): Promise<void> {
  const open = courts.filter((court) => takesPlayers(court, scope.now));
  for (const { id } of open) await setSeats(scope, id, [scope.memberId], 'waiting');
  for (const { id, status } of open) if (status === 'open') await settleSeats(scope, id);
}

/** Saying again what already holds is no error. */
export async function answerDate(scope: MemberScope, id: string, answer: 'in' | 'out') {
  const { db, memberId, now } = scope;
  const facts = await readOwnDate(scope, id);
  const same =
    answer === 'in' ? ['in', 'playing', 'sittingOut'] : ['out', 'away', 'elsewhere', null];
  const holds = same.includes(answerOf(facts, memberId, now));
  if (!holds) requireOpen(dateRefusals(scope, facts), answer);

  const away = facts.answers.some((row) => row.memberId === memberId && row.away);
  const said = { isIn: answer === 'in', despiteHoliday: answer === 'in' && away };
  await db
    .insertInto('groupAnswer')
    .values({ gameId: id, memberId, ...said })
    .onConflict((conflict) => conflict.columns(['clubId', 'gameId', 'memberId']).doUpdateSet(said))
    .execute();
  if (facts.date.status === 'open') await applyAnswers(scope, ofDates([{ id }]));
  else if (answer === 'out') await leaveCourts(scope, facts.courts, memberId);
  else if (!holds) await waitForCourts(scope, facts);
  // They may be in by default in another group at this time.
  if (answer === 'out') await applyAnswers(scope, ofMembers([memberId]));
}

/** Any player of the short court decides for all of them. A substitute stays welcome. */
export async function settleShortCourt(scope: MemberScope, id: string, play: boolean) {
  const facts = await readOwnDate(scope, id);
  const court = courtOf(facts, scope.memberId);
  if (play && court?.playsShort) return;
  requireOpen(dateRefusals(scope, facts), play ? 'playShort' : 'cancelCourt');
  if (!court) return;
  if (!play) return endGame(scope, court, 'cancelled');
  await scope.db.updateTable('game').set({ playsShort: true }).where('id', '=', court.id).execute();
  tellOfGroupDate(scope, facts.date, 'playsShort', playersOn(court, scope.now));
}

export async function setSkipped(scope: MemberScope, id: string, skipped: boolean) {
  const facts = await readOwnDate(scope, id);
  const { group, date } = facts;
  requireOrganiser(scope, group);
  if (skipped === isOff(date)) return;
  requireOpen(dateRefusals(scope, facts), skipped ? 'skip' : 'restore');
  await (skipped ? skipDate : restoreDate)(scope, groupKind, group, date);
}

export async function moveGroupDate(
  scope: MemberScope,
  to: { id: string; date: ClubDate; time: string },
) {
  const facts = await readOwnDate(scope, to.id);
  requireOpen(dateRefusals(scope, facts), 'move');
  await moveDate(scope, groupKind, facts.group, facts.date, to);
}
