/** The exceptions to two rules that the server applies to every route of a member. */
import type { Contract } from './index';

type RouteName = { [G in keyof Contract]: `${G}.${keyof Contract[G] & string}` }[keyof Contract];

/**
 * All that an unconfirmed member may do: set up a profile, get confirmed, and manage the account.
 * None of these shows anything of a clubmate or of the club's list.
 */
export const OPEN_TO_UNCONFIRMED: readonly string[] = [
  'members.me',
  'members.levels',
  'members.saveProfile',
  'members.setLanguage',
  'members.setPhoto',
  'members.removePhoto',
  'members.photo',
  'accounts.confirm',
  'accounts.signOut',
  'accounts.get',
  'accounts.changePassword',
  'accounts.changeEmail',
  'accounts.endSignIn',
  'accounts.endOtherSignIns',
  'accounts.download',
  'accounts.clubs',
  'accounts.joinClub',
  'accounts.switchClub',
  'accounts.leaveClub',
  'accounts.removeMember',
  'accounts.moveMember',
] satisfies RouteName[];

/** Every other reply to a member hides the name and photo of whoever a block keeps them from. */
export const NAMES_THE_BLOCKED: readonly string[] = ['safety.blocks'] satisfies RouteName[];
