/** What standing groups and club evenings share. Each has routes of its own. */
import { MAX_SERIES_NAME } from '@clubmatch/domain/series';
import { type } from 'arktype';
import { ClockTime, ClubDate, text } from './fields';

export const seriesRefusals = {
  organisers_only: 403,
  start_out_of_reach: 400,
  last_date_before_first: 400,
  ends_after_midnight: 400,
  change_too_far_ahead: 400,
  date_closed: 409,
  date_overlaps: 409,
} as const;

export const SeriesPlan = type({
  name: text(MAX_SERIES_NAME),
  /** It also sets the weekday. */
  firstDate: ClubDate,
  lastDate: ClubDate.or('null'),
  /** Null for a single date. */
  everyWeeks: '1 | 2 | null',
  /** On the club's clock, in summer and in winter. */
  time: ClockTime,
});
export type SeriesPlan = typeof SeriesPlan.infer;

export const SeriesState = type("'running' | 'paused' | 'ended'");

/** Where one date is moved to. */
export const NewStart = type({ date: ClubDate, time: ClockTime });
