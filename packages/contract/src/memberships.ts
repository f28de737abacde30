/** The part of the `accounts` routes that is about an account's clubs and its household. */
import { type } from 'arktype';
import { NewPassword, OwnAddressForm, OwnerForm, Proof } from './accounts';
import { ById, FederationNo, Id, Language } from './fields';
import { madeFrom, memberRoute } from './route';

/**
 * A club of the account (`current`, `member` or `inactive`), or another that has its number on the
 * list.
 */
const Membership = type({
  clubId: 'string',
  clubName: 'string',
  city: 'string',
  standing: "'current' | 'member' | 'inactive' | 'open' | 'needs_code' | 'taken'",
  /** Whether its claim code can be mailed. */
  byMail: 'boolean',
});
export type Membership = typeof Membership.infer;

/** A member of the account: its owner at a club, or somebody of their household. */
const AccountMember = type({
  id: 'string',
  name: 'string',
  federationNo: 'string',
  clubId: 'string',
  clubName: 'string',
  active: 'boolean',
  confirmed: 'boolean',
  /** How many unread notices and chats wait for them. */
  waiting: 'number',
});
export type AccountMember = typeof AccountMember.infer;

const ByClub = type({ clubId: Id });

export const memberships = {
  clubs: memberRoute(
    'GET',
    '/account/clubs',
    "The clubs that this number is in or can join, and all of the account's members",
  )
    .meta(madeFrom('profile', 'club', 'notices', 'chat'))
    .output(
      type({ federationNo: 'string', clubs: Membership.array(), members: AccountMember.array() }),
    ),
  joinClub: memberRoute(
    'POST',
    '/account/clubs',
    "Claim the same number at another club, or a household member's number",
  ).input(ByClub.merge(Proof).merge({ 'federationNo?': FederationNo, language: Language })),
  switchClub: memberRoute(
    'PUT',
    '/account/club',
    'Move this sign-in to another club, or to another member of the account. An admin takes the password',
  ).input(ByClub.merge(OwnerForm.partial()).merge({ 'memberId?': Id })),
  leaveClub: memberRoute(
    'DELETE',
    '/account/clubs/{clubId}',
    'End and erase the membership of another club',
  ).input(ByClub),

  removeMember: memberRoute(
    'DELETE',
    '/account/members/{id}',
    'End and erase a member of the account, other than the one in use. An admin takes the password',
  ).input(ById.merge(OwnerForm.partial())),
  moveMember: memberRoute(
    'POST',
    '/account/members/{id}/account',
    'Move a member of the household to an account of their own',
  ).input(OwnAddressForm.merge(ById).merge({ 'newPassword?': NewPassword })),
};
