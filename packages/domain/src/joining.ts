/** Who may claim an entry on a club's list, and what an account and a profile may hold. */
import { type ClubDate, DAY, HOUR } from './dates';

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const MAX_NAME_LENGTH = 100;
export const selfLevels = [1, 2, 3, 4, 5] as const;

export const PHOTO = { side: 256, maxBytes: 4 * 1024 * 1024, maxPixels: 50_000_000 } as const;

export const CLAIM_CODE_LIFETIME = { byHand: 7 * DAY, byMail: HOUR } as const;
export const RESET_LINK_LIFETIME = HOUR;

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

/** A federation number is no secret, so where more is at stake or more can be checked, it is not enough. */
export function needsClaimCode(entry: Claimable, today: ClubDate, canMail: boolean): boolean {
  return (
    entry.isAdmin ||
    entry.released ||
    isJunior(entry.birthDate, today) ||
    (canMail && entry.email !== null)
  );
}
