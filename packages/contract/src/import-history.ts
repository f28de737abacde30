import { type } from 'arktype';

export const ImportKind = type("'members' | 'bookings'");
export type ImportKind = typeof ImportKind.infer;

/** For a member list, `removed` counts those who were deactivated. Only bookings have dates. */
export const ImportSummary = type({
  added: 'number',
  changed: 'number',
  removed: 'number',
  'from?': 'string',
  'to?': 'string',
});
export type ImportSummary = typeof ImportSummary.infer;
