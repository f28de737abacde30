/** The ways to play a club evening, what its scores may be, and what they add up to. */
import { HOUR } from './dates';
import type { Side, Sport } from './sports';
import type { Teams } from './teams';

export const playStyles = ['toss', 'americano', 'mexicano'] as const;
export type PlayStyle = (typeof playStyles)[number];

export const MAX_PLAYERS = 100;
export const MAX_EVENING_COURTS = MAX_PLAYERS / 4;
export const MAX_ROUNDS = 40;
export const MAX_SCORE = 99;
export const pointTotals = [11, 15, 16, 21, 24, 32] as const;
export const roundLengths = [8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 60] as const;

/** Players can check in, and the first round can be drawn, from this time on. */
export const eveningOpensAt = (start: number) => start - HOUR;

/** An evening that nobody closed closes by itself. Scores that waited for a signal are in by then. */
export const eveningClosesAt = (end: number) => end + 6 * HOUR;

export interface Scoring {
  style: PlayStyle;
  /** The two scores of a court add up to this. Without it, a round is played against the clock. */
  pointsTotal: number | null;
}

export type CourtScore = Record<Side, number>;

export const fitsTotal = ({ a, b }: CourtScore, { pointsTotal }: Scoring) =>
  pointsTotal === null || a + b === pointsTotal;

/** A toss is scored in games, if at all. Pickleball has points only. */
export const isScoredInGames = (sport: Sport, style: PlayStyle) =>
  style === 'toss' && sport !== 'pickleball';

/** In tennis and padel, a small lead in rallies gives a lead in games that is this much larger. */
const RALLIES_TO_GAMES = 2.5;

/** What a score says about levels, in the games that a match would have had. See docs/levels.md. */
export function asGames({ a, b }: CourtScore, sport: Sport, style: PlayStyle): CourtScore {
  if (isScoredInGames(sport, style) || a + b === 0) return { a, b };
  if (sport === 'pickleball') return { a: a / 2, b: b / 2 };
  const games = (a + b) / RALLIES_TO_GAMES ** 2;
  const share = a ** RALLIES_TO_GAMES / (a ** RALLIES_TO_GAMES + b ** RALLIES_TO_GAMES);
  return { a: games * share, b: games * (1 - share) };
}

export interface Tally {
  id: string;
  /** The rounds in which their court has a score. */
  rounds: number;
  points: number;
  pointsAgainst: number;
}

const average = ({ points, rounds }: Tally) => points / rounds;
const averageLead = ({ points, pointsAgainst, rounds }: Tally) => (points - pointsAgainst) / rounds;

const ahead = (one: Tally, other: Tally) =>
  average(other) - average(one) ||
  averageLead(other) - averageLead(one) ||
  other.rounds - one.rounds;

/** Everybody with a score, best first. Points count per round played, so a sit-out costs nothing. */
export function tallyScores(courts: readonly (Teams & { score: CourtScore | null })[]): Tally[] {
  const tallies = new Map<string, Tally>();
  function count(ids: string[], points: number, against: number) {
    for (const id of ids) {
      const tally = tallies.get(id) ?? { id, rounds: 0, points: 0, pointsAgainst: 0 };
      tally.rounds += 1;
      tally.points += points;
      tally.pointsAgainst += against;
      tallies.set(id, tally);
    }
  }
  for (const { a, b, score } of courts) {
    if (!score) continue;
    count(a, score.a, score.b);
    count(b, score.b, score.a);
  }
  return [...tallies.values()].sort(ahead);
}

/**
 * Equal tallies share a place. Whoever played less than half as many rounds as the most has no
 * place and comes last, so that one lucky round does not win the evening.
 */
export function withPlaces(tallies: Tally[]): (Tally & { place: number | null })[] {
  const most = Math.max(...tallies.map(({ rounds }) => rounds));
  const placed = tallies.filter(({ rounds }) => 2 * rounds >= most);
  const placeOf = (tally: Tally) => 1 + placed.findIndex((other) => ahead(other, tally) === 0);
  return [
    ...placed.map((tally) => ({ ...tally, place: placeOf(tally) })),
    ...tallies.flatMap((tally) => (placed.includes(tally) ? [] : { ...tally, place: null })),
  ];
}
