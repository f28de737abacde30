/** An open game tells clubmates who fit, a few at a time. */
import { DAY } from '@clubmatch/domain/dates';
import { TOLD_AT_A_TIME, TOLD_A_WEEK, inRange } from '@clubmatch/domain/games';
import { isFor } from '@clubmatch/domain/genders';
import { slotsTouching } from '@clubmatch/domain/slots';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { minutesIn } from '../../platform/times';
import { snapshotOf, visibleTo } from '../find/snapshot';
import { type GameRow, hasRoomFor, seatingOf, setSeats, stateOf } from './game';
import { tell } from './notices';

/** More than enough to leave a few once those at their weekly cap are taken out. */
const SHORTLIST = 200;

/**
 * In range, free for the whole game and not yet asked, those nearest the players' level first.
 * Nobody fits a game that has begun, or that is further ahead than Find looks.
 */
export async function bestFitting(scope: ClubScope, game: GameRow): Promise<string[]> {
  if (!game.openToClub || game.startsAt <= scope.now) return [];
  const snapshot = await snapshotOf(scope, game.sport);
  const pool = snapshot.pools[game.format];
  const { players, invited } = seatingOf(game, scope.now);
  const seated = [...players, ...invited].flatMap(({ id }) => pool.get(id) ?? []);
  const levels =
    seated.length > 0 ? seated.map(({ level }) => level) : [game.lowestLevel, game.highestLevel];
  const aim = levels.reduce((sum, level) => sum + level) / levels.length;

  const from = wallTime(scope.zone, game.startsAt);
  const day = snapshot.dates.indexOf(from.date);
  const slots = slotsTouching(from.minutes, from.minutes + minutesIn(game));
  const visible = visibleTo(snapshot, seated.concat(pool.get(game.hostId) ?? []));
  return pool.list
    .filter(
      (other) =>
        slots !== 0 && ((other.free[day] ?? 0) & slots) === slots && inRange(other.level, game),
    )
    .filter((other) => visible(other) && !stateOf(game, other.id))
    .filter(({ gender }) => isFor(game.category, gender) && hasRoomFor(game, gender, scope.now))
    .sort((one, other) => Math.abs(one.level - aim) - Math.abs(other.level - aim))
    .slice(0, SHORTLIST)
    .map(({ id }) => id);
}

export async function tellNextFew(
  scope: ClubScope,
  game: GameRow,
  fitting: string[],
): Promise<void> {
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
