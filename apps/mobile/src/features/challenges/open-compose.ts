import type { Format, Sport } from '@clubmatch/domain/sports';
import { router } from 'expo-router';
import type { Dates } from '../plans/periods';

/** The dates are those that the member searched, where the first picks are looked for. */
export type ComposeParams = Partial<Dates> & {
  sport: Sport;
  format: Format;
  /** A member, or in doubles a duo. */
  opponent: string;
  /** The moments go to the other side of this challenge, as other times. */
  answering?: string;
};

export const openCompose = (params: ComposeParams) =>
  router.push({ pathname: '/challenge/new', params });
