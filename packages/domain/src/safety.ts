import type { ClubDate } from './dates';
import { isJunior } from './joining';

export const reportReasons = ['harassment', 'offensive', 'spam', 'impersonation', 'other'] as const;
export const reportKinds = ['member', 'message', 'post'] as const;
export const MAX_REPORT_NOTE = 500;

/** Whom a junior's guardian lets them meet. */
export const consents = ['nobody', 'juniors', 'everyone'] as const;
export type Consent = (typeof consents)[number];

/** Null for an adult, who needs none. */
export const consentOf = (birthDate: ClubDate | null, recorded: Consent | null, today: ClubDate) =>
  isJunior(birthDate, today) ? (recorded ?? 'nobody') : null;
