/** Draws one round: even teams, new partners, varied opponents and fair sit-outs. See docs/draw.md. */
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { anneal } from './draw/annealing';
import { type Costs, SHARING_A_COURT_WHEN_APART, costsFor } from './draw/costs';
import { type Court, type Layout, courtsIn, layoutsFor, seatsIn } from './draw/layout';
import type { DrawRequest, Round } from './draw/request';
import { chooseSitters } from './draw/turns';

export type { DrawRequest, Round } from './draw/request';

/** A lineup to start from: fair sit-outs, fixed pairs as teams, and the others by strength. */
function firstLineup(layout: Layout, costs: Costs, random: () => number): number[] {
  const { fixedPairs, strengths, turns } = costs;
  const paired = fixedPairs.flat();
  const alone = turns.flatMap((_, player) => (paired.includes(player) ? [] : [[player]]));
  const parties = [...fixedPairs, ...alone]
    .map((party) => ({ party, lot: random() }))
    .sort((one, other) => one.lot - other.lot)
    .map(({ party }) => party);

  const sitters = chooseSitters(parties, turns, turns.length - seatsIn(layout));
  const playing = parties
    .map((party) => party.filter((player) => !sitters.includes(player)))
    .filter((party) => party.length > 0)
    .sort((one, other) => other.length - one.length || strengths[other[0]!]! - strengths[one[0]!]!);
  return [...playing.flat(), ...sitters];
}

/**
 * The matches come strongest first. A court stays empty only when there are too few players for
 * it, or too few who may meet.
 */
export function drawRound(request: DrawRequest): Round {
  const steps = drawInSteps(request);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The same search with a pause every few milliseconds, in which a server can do other work. */
export function* drawInSteps(request: DrawRequest): Generator<void, Round> {
  const { players, singles = false, seed } = request;
  const generator = xoroshiro128plus(seed);
  const random = () => uniformFloat32(generator);
  const costs = costsFor(request);

  for (const layout of layoutsFor(players.length, request.courts, singles)) {
    const lineup = yield* anneal(firstLineup(layout, costs, random), layout, costs, random);
    const courts = courtsIn(layout);
    if (courts.some((court) => costs.ofCourt(court, lineup) >= SHARING_A_COURT_WHEN_APART))
      continue;

    const strengthOf = (court: Court) =>
      court.reduce((sum, seat) => sum + costs.strengths[lineup[seat]!]!, 0);
    const teamAt = (...seats: number[]) =>
      [...new Set(seats)].map((seat) => players[lineup[seat]!]!.id);
    return {
      matches: courts
        .sort((one, other) => strengthOf(other) - strengthOf(one))
        .map(([a, b, c, d]) => ({ a: teamAt(a, b), b: teamAt(c, d) })),
      sittingOut: lineup.slice(seatsIn(layout)).map((player) => players[player]!.id),
    };
  }
  return { matches: [], sittingOut: players.map(({ id }) => id) };
}
