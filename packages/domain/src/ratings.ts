import { type Sport, formatsOf } from './sports';

/** `duo` ranks fixed pairs, and `doubles` each player, whoever they played with. */
export const rankings = ['singles', 'duo', 'doubles'] as const;
export type Ranking = (typeof rankings)[number];

export function rankingsOf(sport: Sport): readonly Ranking[] {
  return rankings.filter((ranking) => ranking !== 'singles' || formatsOf(sport).includes(ranking));
}

/** With so few results, a level is still mostly what its holder said it was. */
export const isNew = (matchesPlayed: number) => matchesPlayed < 3;

export function outlookOf(winChance: number): 'underdog' | 'close' | 'favourite' {
  if (winChance < 0.3) return 'underdog';
  return winChance > 0.7 ? 'favourite' : 'close';
}
