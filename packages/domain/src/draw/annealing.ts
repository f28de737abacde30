/** Improves a lineup by simulated annealing over swaps of two players, or of two teams. */
import type { Costs } from './costs';
import { type Layout, courtsIn, seatsIn } from './layout';

// A count of swaps bounds the search, and no clock, so a seed gives the same round on any machine.
const swapsFor = (players: number) => Math.min(40_000, 2_000 * players);
const SWAPS_A_STEP = 2_000;
const TEAM_SWAP_SHARE = 0.2;
// At first a swap that repeats a partner is sometimes taken. At the end, hardly any worse one is.
const FIRST_HEAT = 20;
const LAST_HEAT = 0.03;

/** Pauses after every so many swaps, and ends with the best lineup that it saw. */
export function* anneal(start: number[], layout: Layout, costs: Costs, random: () => number) {
  const lineup = [...start];
  const courts = courtsIn(layout);
  const courtSeats = seatsIn(layout);
  const courtOf = lineup.map((_, seat) => courts.find((court) => court.includes(seat)));

  function costAt(seat: number): number {
    const court = courtOf[seat];
    return court ? costs.ofCourt(court, lineup) : costs.ofSittingOut(lineup[seat]!);
  }
  function swap(one: number, other: number, withPartners: boolean): void {
    const player = lineup[one]!;
    lineup[one] = lineup[other]!;
    lineup[other] = player;
    // Partners have an even seat and the odd one after it.
    if (withPartners) swap(one ^ 1, other ^ 1, false);
  }

  let best = start;
  let overBest = 0;
  const swaps = swapsFor(lineup.length);
  const cooling = (LAST_HEAT / FIRST_HEAT) ** (1 / swaps);

  for (let tried = 0, heat = FIRST_HEAT; tried < swaps; tried++, heat *= cooling) {
    if (tried % SWAPS_A_STEP === 0) yield;
    const one = Math.floor(random() * courtSeats);
    const other = Math.floor(random() * lineup.length);
    const twoPlaces = courtOf[one] !== courtOf[other];
    const withPartners = twoPlaces && other < courtSeats && random() < TEAM_SWAP_SHARE;

    const before = costAt(one) + (twoPlaces ? costAt(other) : 0);
    swap(one, other, withPartners);
    const worseBy = costAt(one) + (twoPlaces ? costAt(other) : 0) - before;
    if (worseBy > 0 && random() >= Math.exp(-worseBy / heat)) swap(one, other, withPartners);
    else overBest += worseBy;

    if (overBest < 0) {
      best = [...lineup];
      overBest = 0;
    }
  }
  return best;
}
