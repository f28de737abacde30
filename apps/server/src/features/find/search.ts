import type { Candidate } from '@clubmatch/contract/find';
import type { Period } from '@clubmatch/domain/challenges';
import { durations } from '@clubmatch/domain/moments';
import { runsOf } from '@clubmatch/domain/slots';
import type { Format } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { cursorAt, numberIn } from '../../platform/paging';
import { Refusal, notFound } from '../../platform/refusal';
import { NOTHING_TO_EXPLAIN, explainEmpty } from './nobody-found';
import { type Contender, UNPAIRED, levelGap } from './pool';
import { rank } from './ranking';
import { type Snapshot, reachOf, visibleTo } from './snapshot';

const PAGE_SIZE = 20;
const WINDOWS_SHOWN = 2;

export type Asker = Pick<MemberScope, 'memberId' | 'now' | 'zone'>;

/** The side that a member plays on, and the pool of those it can meet. */
function sideOf({ pools }: Snapshot, { memberId }: Asker, format: Format) {
  if (format === 'singles') return { own: pools.singles.get(memberId), pool: pools.singles };
  const alone = pools.doubles.get(memberId);
  const duo = pools.duo.get(alone?.duoId);
  return duo ? { own: duo, pool: pools.duo } : { own: alone, pool: pools.doubles };
}

function windowsWith(mine: number[], { free }: Contender) {
  const windows: [day: number, first: number, end: number][] = [];
  mine.forEach((mask, day) => {
    for (const [first, end] of runsOf(mask & (free[day] ?? 0)))
      if (end - first >= 2) windows.push([day, first, end]);
  });
  return windows;
}

/** Ranks everybody on masks alone, then works out windows and courts for one page. */
export function search(
  snapshot: Snapshot,
  asker: Asker,
  { format, cursor, ...period }: Period & { format: Format; cursor?: string },
) {
  const { own, pool } = sideOf(snapshot, asker, format);
  const finds = pool === snapshot.pools.doubles ? ('partners' as const) : ('opponents' as const);
  if (!own) return { finds, items: [], next: null, total: 0, ...NOTHING_TO_EXPLAIN };

  const mine = snapshot.timetable.playable(own.free, asker.now, period);
  const { circles, excluded } = reachOf(snapshot, [own]);
  const audience = finds === 'partners' ? circles << UNPAIRED : circles;
  const offset = numberIn(cursor) ?? 0;
  const end = offset + PAGE_SIZE;
  const wanted = { level: own.level, mine, audience, excluded, count: end };
  const { ranked, total } = rank(pool.columns, wanted);

  const describe = snapshot.timetable.windowsAt(asker.now);
  const items = ranked.slice(offset).map((other): Candidate => {
    const windows = windowsWith(mine, other);
    return {
      id: other.id,
      players: other.players,
      rating: other.rating,
      matchesPlayed: other.matchesPlayed,
      levelDifference: levelGap(own, other) / 10,
      windows: windows.slice(0, WINDOWS_SHOWN).map((window) => describe(...window)),
      moreWindows: Math.max(windows.length - WINDOWS_SHOWN, 0),
    };
  });
  const page = { finds, items, next: end < total ? cursorAt([end]) : null, total };
  if (total > 0) return { ...page, ...NOTHING_TO_EXPLAIN };

  const others = pool.list
    .filter(visibleTo(snapshot, [own]))
    .filter(({ duoId }) => finds === 'opponents' || !duoId);
  const countFound = (free: number[]) =>
    rank(pool.columns, { ...wanted, mine: snapshot.timetable.playable(free, asker.now, period) })
      .total;
  const empty = { period, own, others, slots: 2, needs: 1, countFound };
  return { ...page, ...explainEmpty(snapshot, asker, empty) };
}

const startsWithin = (
  { timetable }: Snapshot,
  { now, zone }: Asker,
  [day, first, end]: [number, number, number],
  minutes: number,
) =>
  timetable
    .startsIn(timetable.spanOf(day, first, end), minutes, now)
    .map(({ start, freeCourts }) => ({ start: toClubIso(zone, start), freeCourts }));

/** Somebody who hides from Find can be challenged, but shows none of their times. */
export function momentsWith(snapshot: Snapshot, asker: Asker, format: Format, otherId: string) {
  const { timetable, pools } = snapshot;
  const { own, pool } = sideOf(snapshot, asker, format);
  if (pool === pools.doubles) throw new Refusal('no_duo');
  const other = pool.get(otherId);
  if (!own || !other || !visibleTo(snapshot, [own])({ ...other, hidden: false })) throw notFound();

  const windows = other.hidden ? [] : windowsWith(timetable.playable(own.free, asker.now), other);
  const choices = durations.map((minutes) => ({
    minutes,
    windows: windows
      .map((window) => startsWithin(snapshot, asker, window, minutes))
      .filter((starts) => starts.length > 0),
  }));
  const levelDifference = levelGap(own, other) / 10;
  return { ownPlayers: own.players, players: other.players, levelDifference, choices };
}
