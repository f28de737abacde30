import type { Proof } from '@clubmatch/contract/accounts';
import { createStore } from '@/client/store';

/** The secret of the club's link, if that is how the app was opened. */
export const heldInvitation = createStore('');

/** What somebody typed into the field for a claim code, which may be the club's link. */
export function proofIn(typed: string): Proof {
  const invitation = /[?&]invite=(\w+)/.exec(typed)?.[1];
  return invitation ? { invitation } : { code: typed, invitation: heldInvitation.get() };
}
