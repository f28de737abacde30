/** The limits on mail to people who are on a club's list and have not registered. */
export const MAX_INVITATION_NOTE = 500;
/** How long a personal link can register its reader. */
export const PERSONAL_LINK_DAYS = 30;
export const REMINDER_AFTER_DAYS = 3;

/** How often one listed person is invited to play, by all members together. */
export const INVITES_TO_ONE = { aWeek: 2, aMonth: 4 } as const;
export const INVITES_FROM_ONE_A_DAY = 10;

/** A search finds somebody whose name one knows, and cannot be used to read the list. */
export const NAME_SEARCH = { leastLetters: 3, mostNames: 3 } as const;

/** So few have joined that an empty Find says more about the club than about the member's times. */
export const isNearlyEmpty = ({ registered, listed }: { registered: number; listed: number }) =>
  registered === 1 || (registered < 25 && registered * 2 < listed);
