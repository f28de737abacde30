/** Make a four: complete games around one member or a pair. */
import type { Four, FourWish, Swap, WhenEmpty, Window } from '@clubmatch/contract/find';
import type { Period } from '@clubmatch/domain/challenges';
import {
  type Entrant,
  FOUR_MINUTES,
  type Foursome,
  MAX_SPREAD,
  type TeamRules,
  bestFour,
  imbalanceOf,
} from '@clubmatch/domain/fours';
import { type Category, categoryRefusal, isFor } from '@clubmatch/domain/genders';
import { SLOT_MINUTES, firstSlot, startsOfRun } from '@clubmatch/domain/slots';
import { wallTime } from '@clubmatch/domain/zone';
import { Refusal } from '../../platform/refusal';
import { mayMeetCached } from '../members/reach';
import { NOTHING_TO_EXPLAIN, explainEmpty } from './nobody-found';
import type { Contender } from './pool';
import type { Asker } from './search';
import { type Snapshot, visibleTo } from './snapshot';
import { slotsWhere } from './timetable';

const PROPOSALS = 3;
const GAME_SLOTS = FOUR_MINUTES / SLOT_MINUTES;

type Player = Entrant & { contender: Contender };

const tenthsOf = ({ level }: Contender) => Math.round(level * 10);

const playerOf = (contender: Contender, starts: number): Player => ({
  contender,
  starts,
  tenths: tenthsOf(contender),
  gender: contender.gender,
});

/**
 * Adults without blocks who have the same level, and in a mixed game the same gender, can stand in
 * for each other. So three of them for each start are all that the best game can need, which
 * bounds the search in a club of any size.
 */
function shortlist(
  { blocks }: Snapshot,
  others: Contender[],
  day: number,
  open: number,
  mixed: boolean,
): Player[] {
  const covered = new Map<number, [once: number, twice: number, thrice: number]>();
  const players: Player[] = [];
  for (const contender of others) {
    const starts = open & startsOfRun(contender.free[day] ?? 0, GAME_SLOTS);
    if (starts === 0) continue;
    const kind = tenthsOf(contender) * (mixed && contender.gender === 'male' ? -1 : 1);
    if (contender.circles === 1 && !blocks.has(contender.id)) {
      const [once, twice, thrice] = covered.get(kind) ?? [0, 0, 0];
      if ((starts & ~thrice) === 0) continue;
      covered.set(kind, [once | starts, twice | (once & starts), thrice | (twice & starts)]);
    }
    players.push(playerOf(contender, starts));
  }
  return players;
}

/** The member and their partner, if they bring one. */
function fixedPlayers(
  snapshot: Snapshot,
  own: Contender,
  { partnerId, category }: Omit<FourWish, 'sport'>,
) {
  const refusal = categoryRefusal(category, own.gender);
  if (refusal) throw new Refusal(refusal);
  if (!partnerId) return [own];
  const partner = snapshot.pools.doubles.get(partnerId);
  const mayPair = (other: Contender) =>
    (own.duoId && other.duoId === own.duoId && other !== own) || visibleTo(snapshot, [own])(other);
  if (!partner || !mayPair(partner)) throw new Refusal('player_unavailable');
  return [own, partner];
}

/** Starting after the member spreads the invitations over clubmates who fit equally well. */
function othersFor(snapshot: Snapshot, own: Contender, fixed: Contender[], category?: Category) {
  const { list } = snapshot.pools.doubles;
  const position = list.indexOf(own);
  const visible = visibleTo(snapshot, fixed);
  return [...list.slice(position), ...list.slice(0, position)].filter(
    (other) =>
      Math.abs(tenthsOf(other) - tenthsOf(own)) <= MAX_SPREAD &&
      isFor(category, other.gender) &&
      visible(other),
  );
}

/** The best way to complete `fixed` on one day, at one of these starts. */
function complete(
  snapshot: Snapshot,
  { fixed, others, rules }: { fixed: Contender[]; others: Contender[]; rules: Required<TeamRules> },
  day: number,
  starts: number,
  toBeat?: number,
) {
  const canPlay = ({ contender: one }: Player, { contender: other }: Player) =>
    mayMeetCached(snapshot.blocks, one, other);
  const ours = fixed.map((contender) => playerOf(contender, starts));
  return bestFour(
    ours,
    shortlist(snapshot, others, day, starts, rules.mixed),
    canPlay,
    toBeat,
    rules,
  );
}

function toFour({ teams }: Foursome<Player>, { start, freeCourts }: Window): Four {
  const levels = teams.flat().map(({ tenths }) => tenths / 10);
  const people = (team: Player[]) => team.flatMap(({ contender }) => contender.players);
  return {
    start,
    freeCourts,
    minutes: FOUR_MINUTES,
    teams: [people(teams[0]), people(teams[1])],
    lowestLevel: Math.min(...levels),
    highestLevel: Math.max(...levels),
    teamDifference: imbalanceOf(teams) / 20,
  };
}

/** The same time and three of the same players, with whoever makes the best game of it. */
export function swapInFour(snapshot: Snapshot, asker: Asker, swap: Swap): Four | null {
  const { pools, timetable, dates } = snapshot;
  const { keepIds, withoutIds, category } = swap;
  const own = pools.doubles.get(asker.memberId);
  if (!own) return null;
  const fixed = fixedPlayers(snapshot, own, swap);
  const paired = fixed.length === 2;
  for (const id of keepIds.filter((kept) => kept !== swap.partnerId)) {
    const kept = pools.doubles.get(id);
    if (!kept || !isFor(category, kept.gender) || !visibleTo(snapshot, fixed)(kept)) return null;
    fixed.push(kept);
  }

  const start = Date.parse(swap.start);
  const day = dates.indexOf(wallTime(asker.zone, start).date);
  const free = timetable.playable(own.free, asker.now)[day] ?? 0;
  const together = fixed.reduce((mask, player) => mask & (player.free[day] ?? 0), free);
  const starts =
    startsOfRun(together, GAME_SLOTS) &
    slotsWhere((slot) => timetable.spanOf(day, slot, slot + 1).start === start);
  if (fixed.length !== 3 || starts === 0) return null;

  const others = othersFor(snapshot, own, fixed, category).filter(
    ({ id }) => !withoutIds.includes(id),
  );
  const rules = { paired, mixed: category === 'mixed' };
  const four = complete(snapshot, { fixed, others, rules }, day, starts);
  const slot = firstSlot(starts);
  return four
    ? toFour(four, timetable.windowsAt(asker.now)(day, slot, slot + GAME_SLOTS, FOUR_MINUTES))
    : null;
}

/** The best game, and then the best ones on other days with other people. */
export function proposeFours(
  snapshot: Snapshot,
  asker: Asker,
  input: Period & Omit<FourWish, 'sport'>,
  /** Tries the search with these times in place of those that the member and their partner share. */
  supposedFree?: number[],
): WhenEmpty & { items: Four[] } {
  const { partnerId, category, ...period } = input;
  const { pools, timetable } = snapshot;
  const own = pools.doubles.get(asker.memberId);
  if (!own) return { items: [], ...NOTHING_TO_EXPLAIN };
  const fixed = fixedPlayers(snapshot, own, { partnerId, category });
  const [, partner] = fixed;
  const rules = { paired: partner !== undefined, mixed: category === 'mixed' };
  let others = othersFor(snapshot, own, fixed, category);

  const describe = timetable.windowsAt(asker.now);
  const momentAt = (day: number, slot: number) =>
    describe(day, slot, slot + GAME_SLOTS, FOUR_MINUTES);
  const together =
    supposedFree ?? own.free.map((mask, day) => mask & ((partner ?? own).free[day] ?? 0));
  const starts = timetable
    .playable(together, asker.now, period)
    .map((mask) => startsOfRun(mask, GAME_SLOTS));
  const withCourts = (fits: (free: number | null) => boolean) =>
    starts.map((mask, day) =>
      slotsWhere((slot) => (mask & (1 << slot)) !== 0 && fits(momentAt(day, slot).freeCourts)),
    );

  const items: Four[] = [];
  const usedDays = new Set<number>();
  function proposeAmong(open: number[]): boolean {
    let best: (Foursome<Player> & { day: number }) | undefined;
    for (const [day, mask] of open.entries()) {
      if (mask === 0 || usedDays.has(day) || best?.cost === 0) continue;
      const four = complete(snapshot, { fixed, others, rules }, day, mask, best?.cost);
      if (four) best = { ...four, day };
    }
    if (!best) return false;

    const { teams, day } = best;
    items.push(toFour(best, momentAt(day, firstSlot(best.starts))));
    usedDays.add(day);
    const playing = teams.flat().map(({ contender }) => contender);
    others = others.filter((other) => !playing.includes(other));
    return true;
  }

  // Times with a court known to be free come first. A club without booking data still gets games.
  for (const open of [withCourts(Boolean), withCourts((free) => free === null)])
    while (items.length < PROPOSALS && proposeAmong(open));

  if (items.length > 0 || supposedFree) return { items, ...NOTHING_TO_EXPLAIN };
  const empty = explainEmpty(snapshot, asker, {
    period,
    own: { ...own, free: together, players: fixed.flatMap(({ players }) => players) },
    others,
    slots: GAME_SLOTS,
    needs: 4 - fixed.length,
    countFound: (free) => proposeFours(snapshot, asker, input, free).items.length,
  });
  const lacksOnlyACourt = proposeAmong(starts);
  return { items: [], ...empty, ...(lacksOnlyACourt && { reason: { kind: 'courts_full' } }) };
}
