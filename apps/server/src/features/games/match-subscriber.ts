/** What a match means for games: its own, and those in which its players have a seat at its time. */
import { randomUUID } from 'node:crypto';
import { rangeAround } from '@clubmatch/domain/games';
import type { ClubScope } from '../../platform/database/scopes';
import { type MatchState, type MatchSubscriber, playingIn } from '../matches/life/events';
import { withoutActor } from '../notifications/notices';
import { idsOf, levelsOf, seatingOf, selectGames, setSeats } from './game';
import { tell } from './notices';
import { reviewGameAt, settleGamesAround, settleSeats } from './seating';
import { endWaitingList } from './seats';

const gameOf = (scope: ClubScope, match: MatchState) =>
  selectGames(scope).where('matchId', '=', match.id).executeTakeFirst();

async function handOver({ db }: ClubScope, gameId: string, matchId: string): Promise<void> {
  await db
    .updateTable('gameSeat')
    .set({ state: 'matched' })
    .where('gameId', '=', gameId)
    .where('state', '=', 'in')
    .execute();
  await db
    .updateTable('game')
    .set({ matchId, startsAt: null, endsAt: null, status: null, threadId: null })
    .where('id', '=', gameId)
    .execute();
}

/** A match that did not come from a game gets one when it needs a substitute. */
async function openForSubstitute(scope: ClubScope, match: MatchState, hostId: string) {
  const { sport, format } = match;
  const [id, players] = [randomUUID(), match.players.map((player) => player.id)];
  const range = rangeAround(...(await levelsOf(scope, match, players)).values());
  await scope.db
    .insertInto('game')
    .values({
      id,
      sport,
      format,
      ...range,
      hostId,
      matchId: match.id,
      status: null,
      reviewAt: scope.now,
    })
    .execute();
  await setSeats(scope, id, players, 'matched');
  return id;
}

/** The id of the game through which this match finds a substitute for the member. */
export const gameForSubstitute = async (scope: ClubScope, match: MatchState, leaverId: string) =>
  (await gameOf(scope, match))?.id ?? openForSubstitute(scope, match, leaverId);

export const games: MatchSubscriber = {
  async scheduled(scope, { match, gameId }) {
    if (gameId) await handOver(scope, gameId, match.id);
    await settleGamesAround(scope, match, playingIn(match));
  },

  async moved(scope, { match }) {
    const game = await gameOf(scope, match);
    // Those who were waiting did so for another time, so they hear of the new one and choose again.
    if (game) await endWaitingList(scope, game, 'moved');
    if (game?.status === 'open') await reviewGameAt(scope, game.id, scope.now);
    await settleGamesAround(scope, match, playingIn(match));
  },

  async calledOff(scope, { match }) {
    const game = await gameOf(scope, match);
    if (!game) return;
    await endWaitingList(scope, game, 'cancelled');
    tell(scope, game, 'cancelled', idsOf(seatingOf(game, scope.now).invited));
  },

  async droppedOut(scope, { match, memberId }) {
    const id = await gameForSubstitute(scope, match, memberId);
    const game = await settleSeats(withoutActor(scope), id);
    if (game.status !== 'open') return;
    await reviewGameAt(scope, id, scope.now);
    const { players, freeSeats } = seatingOf(game, scope.now);
    const notice =
      game.openToClub || game.dateId || freeSeats <= 0 ? 'droppedOut' : 'substituteNeeded';
    // The notice names whoever dropped out, also when the organiser took them out.
    const others = idsOf(players).filter((playerId) => playerId !== scope.memberId);
    tell({ ...scope, memberId }, game, notice, others, match.id);
  },
};
