/** The values that many routes share. */
import { isDate } from '@clubmatch/domain/dates';
import { languages } from '@clubmatch/domain/languages';
import { durations } from '@clubmatch/domain/moments';
import { formats, sides, sports } from '@clubmatch/domain/sports';
import { type ArkErrors, type Out, type Type, type } from 'arktype';
import type {} from './problems';

export const Id = type(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).as<string>();
export const ById = type({ id: Id });

export const Sport = type.enumerated(...sports);
export const Format = type.enumerated(...formats);
export const Side = type.enumerated(...sides);
export const Level = type('1 <= number <= 5');
export const Kudos = type({ count: 'number', given: 'boolean' });
export const Language = type.enumerated(...languages);

// Postgres stores neither a NUL nor half of a surrogate pair.
const storable = (value: string) => !/[\0\ud800-\udfff]/u.test(value);

/** What somebody typed, trimmed. With a `min` of 0 it may be empty. */
export const text = (max: number, min = 1) =>
  type('string.trim').to(type.string.atLeastLength(min).atMostLength(max).narrow(storable));

/** Letter case is ignored, so an address is kept in lower case. */
export const Email = type('string <= 254')
  .pipe((address) => address.trim().toLowerCase())
  .to(
    type(/^[\w.%+'-]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/)
      .as<string>()
      .configure({ problem: 'email' }),
  );

/** Text, since a leading zero counts. Spaces, dots and dashes are how people copy it from a card. */
export const FederationNo = type('string <= 40')
  .pipe((typed) => typed.replace(/[\s.-]/g, ''))
  .to(
    type(/^\d{8}$/)
      .as<string>()
      .configure({ problem: 'federation_no' }),
  );

/** For a field that may be left empty, which makes it null. */
export const optional = (schema: Type<(In: string) => Out<string>>) =>
  type('string').pipe((typed): string | null | ArkErrors => (typed.trim() ? schema(typed) : null));

export const ClubDate = type('string').narrow(isDate).describe('a date as YYYY-MM-DD');

export const ClockTime = type(/^(?:(?:[01]\d|2[0-3]):[0-5]\d|24:00)$/)
  .as<string>()
  .describe('a time as HH:MM');

/** A time that a client sends. It must carry an offset, so that it means the same on any server. */
export const Instant = type(
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d{1,3})?)?(?:Z|[+-]\d\d:\d\d)$/,
)
  .as<string>()
  .narrow((value) => isDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)))
  .describe('an ISO time with an offset');

/** A time that the server sends. Its date and time parts are what the club's clock shows. */
export const ClubTime = type('string').describe("an ISO time with the club's offset");

export const Moment = type({ start: Instant, minutes: type.enumerated(...durations) });
export type Moment = typeof Moment.infer;

/** A whole number in a query string, where everything arrives as text. */
export const queryNumber = (min: number, max: number) =>
  type('string.integer.parse | number').to(type('number.integer').atLeast(min).atMost(max));

/** A clubmate as others see them. A former member has no name. */
export const Person = type({
  id: 'string',
  name: 'string | null',
  photoId: 'string | null',
  /** Somebody without an account, who has no page and gets no notices. */
  'guest?': 'true',
});
export type Person = typeof Person.infer;

/** How many courts are free, or null when the club's bookings are missing or stale. */
export const FreeCourts = type('number | null');

/**
 * Every paged route takes `cursor` and answers with `items` and the `next` cursor, which is null at
 * the end.
 */
export const Paging = type({ 'cursor?': text(1000) });
export const NextCursor = type('string | null');
