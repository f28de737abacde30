/** The KNLTB's speelsterkte and rating. Both run from 9 (a beginner) to 1 (the best). */
import type { Format, Sport } from './sports';

/** A rating has decimals, so a beginner's can be anything below 10. */
export const isFederationRating = (value: number) => value >= 1 && value < 10;

/** Reads "6" or "6,4321". Undefined for anything that is not a speelsterkte or rating. */
export function readFederationRating(text: string): number | undefined {
  const value = Number(/^\d([.,]\d+)?$/.exec(text.trim())?.[0].replace(',', '.'));
  return isFederationRating(value) ? Math.round(value * 10_000) / 10_000 : undefined;
}

export const LIST_RATINGS = [
  'tennisSingles',
  'tennisDoubles',
  'padelDoubles',
  'pickleballSingles',
  'pickleballDoubles',
] as const;
export type ListRating = (typeof LIST_RATINGS)[number];

/** What a club's list says about one member. */
export type ListRatings = Partial<Record<ListRating, number>>;

export function listRatingOf(sport: Sport, format: Format): ListRating {
  if (sport === 'padel') return 'padelDoubles';
  return `${sport}${format === 'singles' ? 'Singles' : 'Doubles'}`;
}
