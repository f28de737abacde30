/** The open games of a member who can no longer meet everybody in them. */
import { sql } from 'kysely';
import { leaveThread } from '../features/chat/membership';
import { endGame } from '../features/games/calling';
import {
  type GameRow,
  announceGame,
  idsOf,
  readGame,
  seatingOf,
  selectGames,
  takesPlayers,
} from '../features/games/game';
import { leaveGame } from '../features/games/joining';
import { endLapsedInvitations } from '../features/games/seating';
import { canMeet } from '../features/members/reach';
import type { ClubScope } from '../platform/database/scopes';

/** The member makes way for those who have a seat, and an invitation makes way for the member. */
async function makeWay(scope: ClubScope, game: GameRow, memberId: string): Promise<void> {
  const seating = seatingOf(game, scope.now);
  const [players, invited] = [idsOf(seating.players), idsOf(seating.invited)];
  const seated = players.includes(memberId);
  if (await canMeet(scope, seated ? players : [memberId, ...players, ...invited])) {
    for (const invitee of invited) {
      if (!(await canMeet(scope, [memberId, invitee])))
        await leaveGame(scope, await readGame(scope, game.id), invitee);
    }
  } else if (seated && players.length === 1) await endGame(scope, game, 'cancelled');
  else await leaveGame(scope, game, memberId);
}

/**
 * A host who left, and a player who dropped out, still belong to the game and its chat. That would
 * hide both from the players who cannot meet them.
 */
async function cutTies(scope: ClubScope, game: GameRow): Promise<void> {
  const { players, invited } = seatingOf(game, scope.now);
  const [successor] = players;
  if (!successor) return;
  for (const { person, state } of game.seats) {
    if (state !== 'out' || (await canMeet(scope, idsOf([person, ...players, ...invited]))))
      continue;
    await leaveThread(scope, game.threadId, person.id);
    if (person.id !== game.hostId) continue;
    await scope.db
      .updateTable('game')
      .set({ hostId: successor.id, partnerId: null, note: '' })
      .where('id', '=', game.id)
      .execute();
    announceGame(scope, game);
  }
}

export async function endImpossibleGames(scope: ClubScope, memberId: string): Promise<void> {
  const games = await selectGames(scope)
    .where('startsAt', '>', scope.now)
    .where(
      sql<boolean>`(select true from game_seat where game_id = game.id and member_id = ${memberId})`,
    )
    .execute();
  for (const game of games.filter((each) => takesPlayers(each, scope.now))) {
    await makeWay(scope, await endLapsedInvitations(scope, game), memberId);
    await cutTies(scope, await readGame(scope, game.id));
  }
}
