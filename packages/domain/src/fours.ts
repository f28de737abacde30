/** Four players who are close in level and free together, in the most even teams. */
import type { Gender } from './genders';

/** Levels are in tenths here, as they are shown, so that equal games compare equal. */
export interface Entrant {
  tenths: number;
  /** The slots of one day at which they could start. */
  starts: number;
  gender?: Gender | null;
}

export const FOUR_MINUTES = 90;
/** The most that the strongest and the weakest of a proposed game may differ. */
export const MAX_SPREAD = 15;
/** How many players who were swapped out of one proposal stay out. */
export const MAX_SWAPS = 20;

type Levelled = Pick<Entrant, 'tenths'>;
type Teams<Player> = [[Player, Player], [Player, Player]];

/** Twice the difference between the teams' mean levels. */
export const imbalanceOf = ([[a, b], [c, d]]: Teams<Levelled>) =>
  Math.abs(a.tenths + b.tenths - c.tenths - d.tenths);

/** The three ways to make two teams of four players. The first player's team comes first. */
export function splitsOf<Player>(players: Player[]): Teams<Player>[] {
  const [a, b, c, d] = players as [Player, Player, Player, Player];
  return [
    [
      [a, b],
      [c, d],
    ],
    [
      [a, c],
      [b, d],
    ],
    [
      [a, d],
      [b, c],
    ],
  ];
}

/** Whether neither team has two of one gender. */
export const isMixed = (teams: Teams<Pick<Entrant, 'gender'>>) =>
  teams.every(([one, other]) => !one.gender || one.gender !== other.gender);

/** What the teams must be like. With `paired`, the first two players stay together. */
export interface TeamRules {
  paired?: boolean;
  mixed?: boolean;
}

/** The most even teams that keep to the rules, if there are any. */
function evenTeams<Player extends Entrant>(players: Player[], { paired, mixed }: TeamRules) {
  let best: Teams<Player> | undefined;
  for (const split of splitsOf(players).slice(0, paired ? 1 : 3))
    if ((!mixed || isMixed(split)) && (!best || imbalanceOf(split) < imbalanceOf(best)))
      best = split;
  return best;
}

export interface Foursome<Player> {
  teams: Teams<Player>;
  starts: number;
  /** Twice the spread in level plus twice the difference between the teams. Lower is better. */
  cost: number;
}

/**
 * The best way to complete `fixed`, which is one to three players, from `pool`, if any costs less than
 * `toBeat`. The spread alone bounds the cost, which rules out nearly every foursome unseen.
 */
export function bestFour<Player extends Entrant>(
  fixed: Player[],
  pool: Player[],
  canPlay: (one: Player, other: Player) => boolean,
  toBeat = Infinity,
  rules: TeamRules = { paired: fixed.length === 2 },
): Foursome<Player> | undefined {
  const levels = fixed.map(({ tenths }) => tenths);
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const spreadWith = ({ tenths }: Player) => Math.max(high, tenths) - Math.min(low, tenths);
  const nearest = [...pool].sort((one, other) => spreadWith(one) - spreadWith(other));
  const chosen = [...fixed];
  let best: Foursome<Player> | undefined;
  const hopeless = (spread: number) => spread > MAX_SPREAD || 2 * spread >= (best?.cost ?? toBeat);

  function complete(from: number, starts: number, lowest: number, highest: number) {
    if (starts === 0 || hopeless(highest - lowest)) return;
    if (chosen.length === 4) {
      const teams = evenTeams(chosen, rules);
      if (!teams) return;
      const cost = 2 * (highest - lowest) + imbalanceOf(teams);
      if (cost < (best?.cost ?? toBeat)) best = { teams, starts, cost };
      return;
    }
    for (let index = from; ; index++) {
      const next = nearest[index];
      if (!next || hopeless(spreadWith(next))) return;
      if ((starts & next.starts) === 0 || !chosen.every((other) => canPlay(other, next))) continue;
      chosen.push(next);
      complete(
        index + 1,
        starts & next.starts,
        Math.min(lowest, next.tenths),
        Math.max(highest, next.tenths),
      );
      chosen.pop();
    }
  }

  complete(
    0,
    fixed.reduce((shared, { starts }) => shared & starts, -1),
    low,
    high,
  );
  return best;
}
