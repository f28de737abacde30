/** Who is free when, for one club and sport, as masks that a search only has to intersect. */
import type { Person } from '@clubmatch/contract/fields';
import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { type CourtPlan, openSpans } from '@clubmatch/domain/courts';
import { type ClubDate, addDays, weekdayOf } from '@clubmatch/domain/dates';
import type { Span } from '@clubmatch/domain/moments';
import { SLOTS, slotMinutes, slotsTouching, slotsWithin } from '@clubmatch/domain/slots';
import { covers } from '@clubmatch/domain/spans';
import type { Sport } from '@clubmatch/domain/sports';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { ClubScope } from '../../platform/database/scopes';
import { perServer } from '../../platform/services';
import { loadCourtPlan } from '../courts/plan';

const CACHED_PLAYERS = 100_000;

export interface Player {
  member: Person;
  hidden: boolean;
  level: number;
  rating: number;
  matchesPlayed: number;
  /** A mask for each day from today. */
  free: number[];
}

export interface Snapshot {
  sport: Sport;
  players: Map<string, Player>;
  /** For each day, the instants at which its slots begin and its last one ends. */
  edges: number[][];
  plan: CourtPlan;
}

export const slotSpan = (edges: number[] | undefined, first: number, end: number): Span => ({
  start: edges?.[first] ?? NaN,
  end: edges?.[end] ?? NaN,
});

function openSlots(open: Span[] | null, edges: number[]): number {
  if (!open) return -1;
  let mask = 0;
  for (let slot = 0; slot < SLOTS; slot++)
    if (covers(open, slotSpan(edges, slot, slot + 1))) mask |= 1 << slot;
  return mask;
}

type PlayerRow = [
  id: string,
  name: string,
  photoId: string | null,
  hidden: boolean,
  level: number,
  rating: number,
  played: number,
  week: number[] | null,
];

// Key look-ups, not joins: without statistics the planner would join whole tables row by row.
async function readPlayers({ db }: ClubScope, sport: Sport, dates: ClubDate[]) {
  const { rows } = await sql<{ players: string }>`
    select coalesce(json_agg(json_build_array(
      id, display_name, photo_id, hidden, level, rating, matches_played,
      (select days from availability_week where member_id = id and sport = ${sport})
    ) order by id), '[]')::text as players
    from active_member, lateral (
      select level, rating, matches_played from rating
      where holder_id = id and sport = ${sport} and ranking = 'singles' limit 1) standing
    where (select playing from sport_profile where member_id = id and sport = ${sport})`.execute(
    db,
  );
  const weekdays = dates.map(weekdayOf);
  const players = new Map<string, Player>();
  for (const [id, name, photoId, hidden, level, rating, matchesPlayed, week] of JSON.parse(
    rows[0]?.players ?? '[]',
  ) as PlayerRow[]) {
    const free = weekdays.map((weekday) => week?.[weekday] ?? 0);
    players.set(id, { member: { id, name, photoId }, hidden, level, rating, matchesPlayed, free });
  }
  return players;
}

async function build(scope: ClubScope, sport: Sport, today: ClubDate): Promise<Snapshot> {
  const { db, zone } = scope;
  const dates = Array.from({ length: MAX_DAYS_AHEAD }, (_, day) => addDays(today, day));
  const edges = dates.map((date) =>
    Array.from({ length: SLOTS + 1 }, (_, slot) => instantAt(zone, date, slotMinutes(slot))),
  );
  const period = {
    start: instantAt(zone, today, 0),
    end: instantAt(zone, addDays(today, MAX_DAYS_AHEAD), 0),
  };
  const players = await readPlayers(scope, sport, dates);
  function change(memberId: string, day: number, how: (mask: number) => number) {
    const free = players.get(memberId)?.free;
    if (free?.[day] !== undefined) free[day] = how(free[day]);
  }

  const exceptions = await db
    .selectFrom('availabilityException')
    .select(['memberId', 'available', 'firstDate', 'lastDate', 'fromMinute', 'toMinute'])
    .where('lastDate', '>=', today)
    .where((row) => row('sport', 'is', null).or('sport', '=', sport))
    // Unavailable wins, so it comes last.
    .orderBy('available', 'desc')
    .execute();
  for (const {
    memberId,
    available,
    firstDate,
    lastDate,
    fromMinute: from,
    toMinute: to,
  } of exceptions) {
    dates.forEach((date, day) => {
      if (date < firstDate || date > lastDate) return;
      change(memberId, day, (mask) =>
        available ? mask | slotsWithin(from, to) : mask & ~slotsTouching(from, to),
      );
    });
  }

  const playing = await db
    .selectFrom('matchPlayer')
    .select(['memberId', 'startsAt', 'endsAt'])
    .where(sql<boolean>`status = 'scheduled'`)
    .where('endsAt', '>', new Date(period.start))
    .execute();
  for (const { memberId, startsAt, endsAt } of playing) {
    const [from, to] = [wallTime(zone, startsAt), wallTime(zone, endsAt)];
    const busy = slotsTouching(from.minutes, to.date === from.date ? to.minutes : Infinity);
    change(memberId, dates.indexOf(from.date), (mask) => mask & ~busy);
  }

  const plan = await loadCourtPlan(scope, period);
  const open = openSpans(plan, sport);
  const openByDay = edges.map((day) => openSlots(open, day));
  for (const player of players.values())
    player.free = player.free.map((mask, day) => mask & (openByDay[day] ?? 0));
  return { sport, players, edges, plan };
}

const cacheOf = perServer(
  () =>
    new LRUCache<string, { stamp: string; snapshot: Snapshot }>({
      maxSize: CACHED_PLAYERS,
      sizeCalculation: ({ snapshot }) => snapshot.players.size + 100,
    }),
);

/** For a read-only scope, whose version and rows come from one database snapshot. */
export async function snapshotOf(scope: ClubScope, sport: Sport): Promise<Snapshot> {
  const today = wallTime(scope.zone, scope.now).date;
  const [key, stamp] = [`${scope.clubId} ${sport}`, `${scope.version} ${scope.zone} ${today}`];
  const cache = cacheOf(scope.services);
  const cached = cache.get(key);
  if (cached?.stamp === stamp) return cached.snapshot;
  const snapshot = await build(scope, sport, today);
  cache.set(key, { stamp, snapshot });
  return snapshot;
}
