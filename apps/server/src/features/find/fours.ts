/** Make a four: complete games around one member or a pair. */
import type { Four } from '@clubmatch/contract/find';
import type { Period } from '@clubmatch/domain/challenges';
import {
  type Entrant,
  FOUR_MINUTES,
  type Foursome,
  MAX_SPREAD,
  bestFour,
  imbalanceOf,
} from '@clubmatch/domain/fours';
import { SLOT_MINUTES, firstSlot, startsOfRun } from '@clubmatch/domain/slots';
import { Refusal } from '../../platform/refusal';
import { mayMeetCached } from '../members/reach';
import { suggestBlock } from './demand';
import type { Contender } from './pool';
import type { Asker } from './search';
import { type Snapshot, visibleTo } from './snapshot';
import { slotsWhere } from './timetable';

const PROPOSALS = 3;
const GAME_SLOTS = FOUR_MINUTES / SLOT_MINUTES;

type Player = Entrant & { contender: Contender };

const tenthsOf = ({ level }: Contender) => Math.round(level * 10);

/**
 * Adults without blocks who have the same level can stand in for each other, so three of them for
 * each start are all that the best game can need. That bounds the search in a club of any size.
 */
function shortlist({ blocks }: Snapshot, others: Contender[], day: number, open: number): Player[] {
  const covered = new Map<number, [once: number, twice: number, thrice: number]>();
  const players: Player[] = [];
  for (const contender of others) {
    const starts = open & startsOfRun(contender.free[day] ?? 0, GAME_SLOTS);
    if (starts === 0) continue;
    const tenths = tenthsOf(contender);
    if (contender.circles === 1 && !blocks.has(contender.id)) {
      const [once, twice, thrice] = covered.get(tenths) ?? [0, 0, 0];
      if ((starts & ~thrice) === 0) continue;
      covered.set(tenths, [once | starts, twice | (once & starts), thrice | (twice & starts)]);
    }
    players.push({ contender, tenths, starts });
  }
  return players;
}

/** The best game, and then the best ones on other days with other people. */
export function proposeFours(
  snapshot: Snapshot,
  asker: Asker,
  { partnerId, ...period }: Period & { partnerId?: string },
) {
  const { pools, timetable, blocks } = snapshot;
  const own = pools.doubles.get(asker.memberId);
  if (!own) return { items: [], suggestion: null };
  const partner = pools.doubles.get(partnerId);
  const mayPair = (other: Contender) =>
    (own.duoId && other.duoId === own.duoId && other !== own) || visibleTo(snapshot, [own])(other);
  if (partnerId && !(partner && mayPair(partner))) throw new Refusal('player_unavailable');
  const fixed = partner ? [own, partner] : [own];

  // Starting after the asker spreads the invitations over clubmates who fit equally well.
  const { list } = pools.doubles;
  const position = list.indexOf(own);
  const visible = visibleTo(snapshot, fixed);
  let others = [...list.slice(position), ...list.slice(0, position)].filter(
    (other) => Math.abs(tenthsOf(other) - tenthsOf(own)) <= MAX_SPREAD && visible(other),
  );
  const canPlay = ({ contender: one }: Player, { contender: other }: Player) =>
    mayMeetCached(blocks, one, other);

  const describe = timetable.windowsAt(asker.now);
  const momentAt = (day: number, slot: number) =>
    describe(day, slot, slot + GAME_SLOTS, FOUR_MINUTES);
  const together = own.free.map((mask, day) => mask & ((partner ?? own).free[day] ?? 0));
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
      const ours = fixed.map((contender) => ({
        contender,
        tenths: tenthsOf(contender),
        starts: mask,
      }));
      const four = bestFour(ours, shortlist(snapshot, others, day, mask), canPlay, best?.cost);
      if (four) best = { ...four, day };
    }
    if (!best) return false;

    const { teams, day } = best;
    const { start, freeCourts } = momentAt(day, firstSlot(best.starts));
    const levels = teams.flat().map(({ tenths }) => tenths / 10);
    const people = (team: Player[]) => team.flatMap(({ contender }) => contender.players);
    items.push({
      start,
      freeCourts,
      minutes: FOUR_MINUTES,
      teams: [people(teams[0]), people(teams[1])],
      lowestLevel: Math.min(...levels),
      highestLevel: Math.max(...levels),
      teamDifference: imbalanceOf(teams) / 20,
    });
    usedDays.add(day);
    const playing = teams.flat().map(({ contender }) => contender);
    others = others.filter((other) => !playing.includes(other));
    return true;
  }

  // Times with a court known to be free come first. A club without booking data still gets games.
  for (const open of [withCourts(Boolean), withCourts((free) => free === null)])
    while (items.length < PROPOSALS && proposeAmong(open));

  const side = { ...own, free: together, players: fixed.flatMap(({ players }) => players) };
  const needs = 4 - fixed.length;
  const suggestion =
    items.length > 0
      ? null
      : suggestBlock(snapshot, asker, side, others, { ...period, slots: GAME_SLOTS, needs });
  return { items, suggestion };
}
