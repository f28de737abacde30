import { accountsRefusals } from './accounts';
import { availabilityRefusals } from './availability';
import { challengesRefusals } from './challenges';
import { chatRefusals } from './chat';
import { clubsRefusals } from './clubs';
import { courtsRefusals } from './courts';
import { feedRefusals } from './feed';
import { findRefusals } from './find';
import { importsRefusals } from './imports';
import { matchesRefusals } from './matches';
import { membersRefusals } from './members';
import { resultsRefusals } from './results';
import { safetyRefusals } from './safety';
import type { FieldProblem } from './problems';
import { duosRefusals } from './duos';
import { partnersRefusals } from './partners';
import { gamesRefusals } from './games';
import { invitationsRefusals } from './invitations';
import { announcementsRefusals } from './announcements';
import { groupsRefusals } from './groups';
import { eveningsRefusals } from './evenings';
import { roundsRefusals } from './rounds';
import { seriesRefusals } from './series';

/** Every way in which the API says no, with its HTTP status. Clients branch on the code alone. */
export const refusals = {
  invalid_input: 400,
  signed_out: 401,
  membership_inactive: 403,
  admins_only: 403,
  other_site: 403,
  not_found: 404,
  id_already_used: 409,
  too_large: 413,
  app_too_old: 426,
  too_many_tries: 429,
  server_error: 500,
  disk_full: 507,
  ...clubsRefusals,
  ...membersRefusals,
  ...accountsRefusals,
  ...chatRefusals,
  ...courtsRefusals,
  ...availabilityRefusals,
  ...matchesRefusals,
  ...importsRefusals,
  ...resultsRefusals,
  ...findRefusals,
  ...challengesRefusals,
  ...duosRefusals,
  ...partnersRefusals,
  ...gamesRefusals,
  ...seriesRefusals,
  ...groupsRefusals,
  ...eveningsRefusals,
  ...roundsRefusals,
  ...feedRefusals,
  ...safetyRefusals,
  ...invitationsRefusals,
  ...announcementsRefusals,
} as const;
export type RefusalCode = keyof typeof refusals;

/** The `data` of a refusal. */
export interface RefusalDetails {
  /** With `invalid_input`: what is wrong with each field. */
  fields?: Record<string, FieldProblem>;
  /** What the wording of the code needs, such as a limit or a name. */
  values?: Record<string, string | number>;
}
