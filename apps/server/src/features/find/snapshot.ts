/** Who is free when, for one club and sport. It is cached, and catches up with each change. */
import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { type ClubDate, addDays } from '@clubmatch/domain/dates';
import type { Ranking } from '@clubmatch/domain/ratings';
import type { Sport } from '@clubmatch/domain/sports';
import { wallTime } from '@clubmatch/domain/zone';
import { LRUCache } from 'lru-cache';
import type { ClubScope } from '../../platform/database/scopes';
import { perServer } from '../../platform/services';
import type { KeptApart } from '../members/reach';
import { type Player, readPlayers } from './players';
import { type Contender, Pool, contenderOf } from './pool';
import { type Timetable, readTimetable } from './timetable';

const CACHED_PLAYERS = 60_000;
/** In the cache, a timetable takes as much memory as this many players. */
const TIMETABLE_SIZE = 200;

export interface Snapshot {
  version: number;
  dates: ClubDate[];
  players: Map<string, Player>;
  pools: Record<Ranking, Pool>;
  blocks: KeptApart;
  timetable: Timetable;
}

/** Puts in what was read about these members. One who was not found plays no more. */
function replace(
  { players, pools }: Snapshot,
  memberIds: Iterable<string>,
  read: Map<string, Player>,
) {
  const duos = new Map<string, Set<string>>();
  const noteDuo = (duoId: string | null | undefined, memberId: string) =>
    duoId && duos.set(duoId, (duos.get(duoId) ?? new Set<string>()).add(memberId));

  for (const id of memberIds) {
    const player = read.get(id);
    noteDuo(players.get(id)?.duoId, id);
    noteDuo(player?.duoId, id);
    if (player) players.set(id, player);
    else players.delete(id);
    for (const ranking of ['singles', 'doubles'] as const) {
      const strength = player?.strengths[ranking];
      pools[ranking].put(id, strength && contenderOf(id, strength, player));
    }
  }

  for (const [duoId, ids] of duos) {
    for (const { id } of pools.duo.get(duoId)?.players ?? []) ids.add(id);
    const [one, other] = [...ids]
      .sort()
      .flatMap((id) => players.get(id) ?? [])
      .filter((player) => player.duoId === duoId);
    const strength = one?.strengths.duo;
    pools.duo.put(duoId, strength && other && contenderOf(duoId, strength, one, other));
  }
}

async function build(scope: ClubScope, sport: Sport, today: ClubDate): Promise<Snapshot> {
  const dates = Array.from({ length: MAX_DAYS_AHEAD }, (_, day) => addDays(today, day));
  const { players, blocks } = await readPlayers(scope, sport, dates);
  const snapshot = {
    version: scope.version,
    dates,
    players: new Map<string, Player>(),
    pools: { singles: new Pool(), doubles: new Pool(), duo: new Pool() },
    blocks,
    timetable: await readTimetable(scope, sport, dates),
  };
  replace(snapshot, players.keys(), players);
  return snapshot;
}

/** Reads again what changed since. False if that may be anybody. */
async function catchUp(scope: ClubScope, sport: Sport, snapshot: Snapshot): Promise<boolean> {
  const changes = await scope.db
    .selectFrom('clubChange')
    .select('subject')
    .where('version', '>', snapshot.version)
    .execute();
  const subjects = new Set(changes.map(({ subject }) => subject));
  if (subjects.has('everyone')) return false;

  const { dates, pools } = snapshot;
  const timetable = subjects.delete('courts') && (await readTimetable(scope, sport, dates));
  const memberIds = [...subjects].flatMap(
    (id) => pools.duo.get(id)?.players.map((player) => player.id) ?? id,
  );
  const read =
    memberIds.length > 0 && (await readPlayers(scope, sport, dates, [...new Set(memberIds)]));

  // Another request may have got further meanwhile. From here on, nothing waits.
  if (snapshot.version >= scope.version) return true;
  if (timetable) snapshot.timetable = timetable;
  if (read) {
    replace(snapshot, memberIds, read.players);
    snapshot.blocks = read.blocks;
  }
  snapshot.version = scope.version;
  return true;
}

const cacheOf = perServer(
  () =>
    new LRUCache<string, Snapshot>({
      maxSize: CACHED_PLAYERS,
      sizeCalculation: ({ players }) => Math.min(players.size + TIMETABLE_SIZE, CACHED_PLAYERS),
    }),
);

/**
 * Only for a read-only scope, whose version and rows are committed and of one moment. Use the
 * answer before waiting for anything, since a later request changes it in place.
 */
export async function snapshotOf(scope: ClubScope, sport: Sport): Promise<Snapshot> {
  const today = wallTime(scope.zone, scope.now).date;
  const key = `${scope.clubId} ${sport} ${scope.zone} ${today}`;
  const cache = cacheOf(scope.services);
  const cached = cache.get(key);
  if (cached && (cached.version >= scope.version || (await catchUp(scope, sport, cached))))
    return cached;
  const snapshot = await build(scope, sport, today);
  cache.set(key, snapshot);
  return snapshot;
}

/** `mayMeetCached` turned around for a search: the circles to look in, and the ids to pass over. */
export function reachOf({ blocks, players }: Snapshot, own: Contender[]) {
  const memberIds = own
    .flatMap((contender) => contender.players)
    .flatMap(({ id }) => [id, ...(blocks.get(id) ?? [])]);
  return {
    circles: own.reduce((all, contender) => all & contender.circles, -1),
    excluded: new Set(memberIds.flatMap((id) => [id, players.get(id)?.duoId ?? id])),
  };
}

/** Whether Find may show a contender to these. */
export function visibleTo(snapshot: Snapshot, own: Contender[]) {
  const { circles, excluded } = reachOf(snapshot, own);
  return (other: Contender) =>
    !other.hidden && (other.circles & circles) !== 0 && !excluded.has(other.id);
}
