/**
 * Who gets a seat: those who were named, then the waiting list, then, if the game is open to the
 * club, clubmates who fit. The club's lock lines joiners up, so the last seat goes to exactly one.
 */
import { mayCallAt, nextCallAt, seatsIn } from '@clubmatch/domain/games';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { type Times, timesOverlap, toSpan } from '../../platform/times';
import { scheduleMatch } from '../matches/life/schedule';
import { bestFitting, tellNextFew } from './calling';
import {
  type GameRow,
  closesAt,
  idsOf,
  membersAmong,
  readGame,
  seatKeptUntil,
  seatingOf,
  selectGames,
  takesPlayers,
} from './game';
import { tell } from './notices';
import {
  dropOccupiedRequests,
  endGame,
  endLapsedInvitations,
  endRequests,
  endWaitingList,
  passOnHosting,
  seatGuests,
  seatNextWaiting,
  unseatOccupied,
} from './seats';
import { teamsFor } from './teams';

/**
 * After any change of seats: whoever is occupied elsewhere makes way, free seats go to the waiting
 * list, and a full game becomes a match. Answers with the game as it then stands.
 */
export async function settleSeats(scope: ClubScope, gameId: string): Promise<GameRow> {
  const found = await readGame(scope, gameId);
  if (!takesPlayers(found, scope.now)) return found;
  const withGuests = await seatGuests(scope, await dropOccupiedRequests(scope, found));
  const before = await endLapsedInvitations(scope, withGuests);
  const game = await unseatOccupied(scope, before);
  if (game !== before && !game.matchId && !game.seriesId)
    await reviewGameAt(scope, gameId, scope.now);

  const seated = await seatNextWaiting(scope, game);
  if (seated) {
    await settleGamesAround(scope, game, [seated]);
    return settleSeats(scope, gameId);
  }

  // A date of a series needs no host, and makes no match by itself.
  if (game.seriesId) return game;
  const { players, waiting } = seatingOf(game, scope.now);
  const members = membersAmong(players);
  const isFull = players.length === seatsIn(game.format);
  // Such a game stands as it was last read. A waiting list may have lost somebody since.
  if (!isFull && members.includes(game.hostId) && waiting.length === 0) return game;

  if (members.length === 0) await endGame(scope, game, 'cancelled');
  else await passOnHosting(scope, game, members);
  if (isFull) {
    await endRequests(scope, game);
    if (!game.matchId) await makeMatch(scope, game, idsOf(players));
  }
  return readGame(scope, gameId);
}

async function makeMatch(scope: ClubScope, game: GameRow, players: string[]): Promise<void> {
  const matchId = await scheduleMatch(scope, {
    sport: game.sport,
    span: toSpan(game),
    teams: await teamsFor(scope, game, players),
    origin: { kind: 'game', gameId: game.id },
    threadId: game.threadId,
    rated: game.rated,
  });
  tell(scope, game, 'full', players, matchId);
}

type Plan = Times & { id: string };

/** These members have just become occupied by games or matches, so they leave others at those times. */
export async function settleGamesAround(
  scope: ClubScope,
  occupying: Plan | Plan[],
  memberIds: string[],
): Promise<void> {
  const plans = [occupying].flat();
  if (plans.length === 0) return;
  const theirs = await selectGames(scope)
    .clearSelect()
    .select(['id', 'startsAt', 'endsAt'])
    .where(
      sql<boolean>`id = any (array(
        select game_id from game_seat
        where member_id = any (${memberIds}::uuid[]) and state in ('in', 'invited', 'waiting', 'asking')))`,
    )
    .where('endsAt', '>', new Date(Math.min(...plans.map(({ startsAt }) => +startsAt))))
    .execute();
  const clashing = theirs.filter((game) =>
    plans.some((plan) => plan.id !== game.id && timesOverlap(plan, game)),
  );
  for (const { id } of clashing) await settleSeats(scope, id);
}

const isDue = ({ status, reviewAt }: GameRow, now: Date) =>
  (status === 'open' || status === 'full') && reviewAt <= now;

/** When the next few are told, an invitation runs out, or the game stops taking players. */
function nextReview(game: GameRow, now: Date): number {
  if (game.status === 'full' || !game.openToClub) return closesAt(game);
  const invitations = game.seats.filter(({ state }) => state === 'invited');
  const runOut = invitations.map((seat) => Math.ceil(seatKeptUntil(game, seat)));
  return Math.min(nextCallAt(+now, +game.startsAt), ...runOut, closesAt(game));
}

/** Asks the next few, and ends the game or its waiting list when the time is up. */
export const reviewGame = defineJob<{ clubId: string; gameId: string }>(
  'review game',
  async (services, { clubId, gameId }) => {
    // The snapshot of who is free must not be read inside a write.
    const fitting = await inClub(services, clubId, 'read', async (scope) => {
      const game = await readGame(scope, gameId);
      return isDue(game, scope.now) && (game.status === 'open' ? bestFitting(scope, game) : []);
    });
    if (!fitting) return;

    await inClub(services, clubId, 'write', async (scope) => {
      const { now, zone } = scope;
      const before = await readGame(scope, gameId);
      const start = +before.startsAt;
      if (!isDue(before, now)) return;
      if (+now >= closesAt(before))
        return before.status === 'open' && !before.playsShort
          ? endGame(scope, before, 'lapsed')
          : endWaitingList(scope, before, 'waitEnded');

      const game = await settleSeats(scope, gameId);
      const { freeSeats, waiting } = seatingOf(game, now);
      if (game.status !== 'open' && waiting.length === 0) return;
      if (freeSeats > 0 && mayCallAt(wallTime(zone, now).minutes, +now, start))
        await tellNextFew(scope, game, fitting);
      await reviewGameAt(scope, gameId, new Date(nextReview(game, now)));
    });
  },
);

/** Jobs that were queued for the game before find nothing to do. */
export async function reviewGameAt(scope: ClubScope, gameId: string, time: Date): Promise<void> {
  await scope.db.updateTable('game').set({ reviewAt: time }).where('id', '=', gameId).execute();
  reviewGame.enqueue(scope, { clubId: scope.clubId, gameId }, time);
}
