/** An open game tells those who fit, a few at a time, until it is full or lapses. */
import { DAY, MINUTE } from '@clubmatch/domain/dates';
import {
  TOLD_AT_A_TIME,
  TOLD_A_WEEK,
  inRange,
  lapsesAt,
  mayCallAt,
  nextCallAt,
} from '@clubmatch/domain/games';
import { slotsTouching } from '@clubmatch/domain/slots';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { snapshotOf, visibleTo } from '../find/snapshot';
import { callOffMatch } from '../matches/scheduling';
import {
  type GameRow,
  announceGame,
  idsOf,
  readGame,
  seatingOf,
  setSeats,
  stateOf,
  tell,
} from './game';
import { settleSeats } from './seating';

/** More than enough to leave a few once those at their weekly cap are taken out. */
const SHORTLIST = 200;

/** In range, free for the whole game and not yet asked, those nearest the players' level first. */
async function bestFitting(scope: ClubScope, game: GameRow): Promise<string[]> {
  const snapshot = await snapshotOf(scope, game.sport);
  const pool = snapshot.pools[game.format];
  const { players, invited } = seatingOf(game, scope.now);
  const seated = [...players, ...invited].flatMap(({ id }) => pool.get(id) ?? []);
  const levels =
    seated.length > 0 ? seated.map(({ level }) => level) : [game.lowestLevel, game.highestLevel];
  const aim = levels.reduce((sum, level) => sum + level) / levels.length;

  const from = wallTime(scope.zone, game.startsAt);
  const day = snapshot.dates.indexOf(from.date);
  const slots = slotsTouching(
    from.minutes,
    from.minutes + (+game.endsAt - +game.startsAt) / MINUTE,
  );
  const visible = visibleTo(snapshot, seated.concat(pool.get(game.hostId) ?? []));
  return pool.list
    .filter(
      (other) =>
        slots !== 0 && ((other.free[day] ?? 0) & slots) === slots && inRange(other.level, game),
    )
    .filter((other) => visible(other) && !stateOf(game, other.id))
    .sort((one, other) => Math.abs(one.level - aim) - Math.abs(other.level - aim))
    .slice(0, SHORTLIST)
    .map(({ id }) => id);
}

async function tellNextFew(scope: ClubScope, game: GameRow, fitting: string[]): Promise<void> {
  const capped = await scope.db
    .selectFrom('gameSeat')
    .select('memberId')
    .where('toldAt', '>', new Date(+scope.now - 7 * DAY))
    .groupBy('memberId')
    .having(sql<boolean>`count(*) >= ${TOLD_A_WEEK}`)
    .execute();
  const spared = new Set(capped.map(({ memberId }) => memberId));
  const next = fitting
    .filter((id) => !spared.has(id) && !stateOf(game, id))
    .slice(0, TOLD_AT_A_TIME);
  await setSeats(scope, game.id, next, 'told');
  tell(scope, game, 'wanted', next);
}

/** Those who had a part in it hear that it is off. */
export async function endGame(scope: ClubScope, game: GameRow, status: 'lapsed' | 'cancelled') {
  const { players, invited, waiting } = seatingOf(game, scope.now);
  if (game.matchId) await callOffMatch(scope, game.matchId, 'cancelled');
  else tell(scope, game, status, idsOf([...players, ...invited, ...waiting]));
  await scope.db.updateTable('game').set({ status }).where('id', '=', game.id).execute();
  announceGame(scope, game);
}

const isDue = ({ status, tendAt }: GameRow, now: Date) => status === 'open' && tendAt <= now;

export const tendGame = defineJob<{ clubId: string; gameId: string }>(
  'tend game',
  async (services, { clubId, gameId }) => {
    // The snapshot of who is free must not be read inside a write.
    const fitting = await inClub(services, clubId, 'read', async (scope) => {
      const game = await readGame(scope, gameId);
      return isDue(game, scope.now) && bestFitting(scope, game);
    });
    if (!fitting) return;

    await inClub(services, clubId, 'write', async (scope) => {
      const { now, zone } = scope;
      const before = await readGame(scope, gameId);
      const start = +before.startsAt;
      if (!isDue(before, now)) return;
      if (+now >= lapsesAt(start)) return endGame(scope, before, 'lapsed');

      const game = await settleSeats(scope, gameId);
      if (game.status !== 'open') return;
      if (seatingOf(game, now).freeSeats > 0 && mayCallAt(wallTime(zone, now).minutes, +now, start))
        await tellNextFew(scope, game, fitting);
      await tendAt(scope, gameId, new Date(nextCallAt(+now, start)));
    });
  },
);

/** Jobs that were queued for the game before find nothing to do. */
export async function tendAt(scope: ClubScope, gameId: string, time: Date): Promise<void> {
  await scope.db.updateTable('game').set({ tendAt: time }).where('id', '=', gameId).execute();
  tendGame.enqueue(scope, { clubId: scope.clubId, gameId }, time);
}

/** Those who were waiting did so for another time, so they hear of the new one and choose again. */
export async function followMove(scope: ClubScope, gameId: string): Promise<void> {
  const game = await readGame(scope, gameId);
  const waiting = idsOf(seatingOf(game, scope.now).waiting);
  await setSeats(scope, gameId, waiting, 'out');
  tell(scope, game, 'moved', waiting);
  if (game.status === 'open') await tendAt(scope, gameId, scope.now);
  announceGame(scope, game);
}
