/** The open games of a member who can no longer meet everybody in them, or gave up their sport. */
import type { Sport } from '@clubmatch/domain/sports';
import { sql } from 'kysely';
import { leaveThread } from '../features/chat/membership';
import {
  type GameRow,
  idsOf,
  membersAmong,
  readGame,
  seatingOf,
  selectGames,
  stateOf,
  takesPlayers,
} from '../features/games/game';
import { removeFromGame } from '../features/games/joining';
import { tell } from '../features/games/notices';
import { endGame, endLapsedInvitations } from '../features/games/seats';
import { canMeet, isInAnyCircle } from '../features/members/reach';
import { givePlaceUp } from '../features/series/places';
import type { ClubScope } from '../platform/database/scopes';

/** A game in which no other member has a seat is off. */
async function withdrawFrom(scope: ClubScope, game: GameRow, memberId: string): Promise<void> {
  const [first, second] = membersAmong(seatingOf(game, scope.now).players);
  if (first === memberId && !second) await endGame(scope, game, 'cancelled');
  else await removeFromGame(scope, game, memberId);
}

/**
 * The member makes way for those who have a seat, and whoever has none yet makes way for the
 * member.
 */
async function makeWay(scope: ClubScope, game: GameRow, memberId: string): Promise<void> {
  const seating = seatingOf(game, scope.now);
  const [players, invited] = [idsOf(seating.players), idsOf(seating.invited)];
  const seated = players.includes(memberId);
  // Whoever sits out in a group keeps waiting, since the seat that comes free may be the other's.
  if (game.dateId && idsOf(seating.waiting).includes(memberId)) return;
  const waiting = seated && !game.dateId ? idsOf([...seating.waiting, ...seating.asking]) : [];
  if (await canMeet(scope, seated ? players : [memberId, ...players, ...invited])) {
    for (const other of [...waiting, ...invited]) {
      if (!(await canMeet(scope, [memberId, other])))
        await removeFromGame(scope, await readGame(scope, game.id), other);
    }
  } else await withdrawFrom(scope, game, memberId);
}

/**
 * A player who dropped out is still in the match's chat, which would hide it from those who cannot
 * meet them.
 */
async function removeLeaversFromChat(scope: ClubScope, game: GameRow): Promise<void> {
  if (!game.matchId || !game.threadId) return;
  const { players } = seatingOf(game, scope.now);
  for (const { person, state } of game.seats) {
    if (state === 'out' && !(await canMeet(scope, idsOf([person, ...players]))))
      await leaveThread(scope, game.threadId, person.id);
  }
}

/** False for somebody who is no active member, and for a junior without consent. */
const canMeetAnybody = async (scope: ClubScope, memberId: string) =>
  (await canMeet(scope, [memberId])) && isInAnyCircle(scope, memberId);

async function losePlace(scope: ClubScope, date: GameRow, memberId: string): Promise<void> {
  const state = stateOf(date, memberId);
  if (state !== 'in' && state !== 'waiting') return;
  await givePlaceUp(scope, date, memberId);
  tell(scope, date, 'removed', [memberId]);
}

export async function endImpossibleGames(
  scope: ClubScope,
  memberId: string,
  gaveUp: Sport[],
): Promise<void> {
  const games = await selectGames(scope)
    .where('endsAt', '>', scope.now)
    .where(
      sql<boolean>`id = any (array(select game_id from game_seat where member_id = ${memberId}))`,
    )
    .execute();
  for (const game of games.filter((each) => takesPlayers(each, scope.now))) {
    // Two who may not meet can both keep their place in a date of a series.
    if (game.seriesId) {
      if (gaveUp.includes(game.sport) || !(await canMeetAnybody(scope, memberId)))
        await losePlace(scope, game, memberId);
      continue;
    }
    const end = gaveUp.includes(game.sport) ? withdrawFrom : makeWay;
    await end(scope, await endLapsedInvitations(scope, game), memberId);
    await removeLeaversFromChat(scope, await readGame(scope, game.id));
  }
}
