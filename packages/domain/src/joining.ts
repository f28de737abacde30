/** Who may claim an entry on a club's list, and what an account and a profile may hold. */
import { type ClubDate, DAY, HOUR, MINUTE } from './dates';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const MAX_NAME_LENGTH = 100;
export const selfLevels = [1, 2, 3, 4, 5] as const;
/** For a member who has not chosen one. */
export const AVERAGE_LEVEL = 3;

export const PHOTO = { side: 256, maxBytes: 4 * 1024 * 1024, maxPixels: 50_000_000 } as const;

export const CLAIM_CODE_LIFETIME = { byHand: 7 * DAY, byMail: HOUR } as const;
export const RESET_LINK_LIFETIME = HOUR;
export const SIGN_IN_MAIL_LIFETIME = 30 * MINUTE;
/** A registration that nobody has confirmed after this many days ends, and frees its number. */
export const UNCONFIRMED_DAYS = 14;

export const JUNIOR_UNDER = 16;

/** Somebody born on 29 February turns 16 on 1 March if that year has no such day. */
export function isJunior(birthDate: ClubDate | null, today: ClubDate): boolean {
  if (!birthDate) return false;
  return today < `${Number(birthDate.slice(0, 4)) + JUNIOR_UNDER}${birthDate.slice(4)}`;
}

interface Claimable {
  isAdmin: boolean;
  released: boolean;
  birthDate: ClubDate | null;
  email: string | null;
}

/**
 * Where more is at stake or more can be checked, neither a number nor the club's invitation is
 * enough.
 */
export function needsClaimCode(entry: Claimable, today: ClubDate, canMail: boolean): boolean {
  return (
    entry.isAdmin ||
    entry.released ||
    isJunior(entry.birthDate, today) ||
    (canMail && entry.email !== null)
  );
}

/** The app's address that first switches to another member of the account, and then opens `path`. */
export const pathAs = (member: { clubId: string; memberId: string }, path: string) =>
  `/switch?clubId=${member.clubId}&memberId=${member.memberId}&to=${encodeURIComponent(path)}`;
