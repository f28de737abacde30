import { type } from 'arktype';
import { ById, ClubTime, Id, Person, Sport } from './fields';
import { madeFrom, memberRoute } from './route';

export const duosRefusals = {
  already_in_duo: 409,
  partner_unavailable: 409,
  already_invited: 409,
  too_many_invites: 409,
  invite_closed: 409,
} as const;

const InviteAction = type.enumerated('accept', 'decline', 'withdraw');
export type InviteAction = typeof InviteAction.infer;

export const DuoInvite = type({
  id: 'string',
  sport: Sport,
  incoming: 'boolean',
  other: Person,
  expiresAt: ClubTime,
  /** What the member may do with it now. */
  actions: InviteAction.array(),
});
export type DuoInvite = typeof DuoInvite.infer;

const Duo = type({ id: 'string', sport: Sport, partner: Person });
export type Duo = typeof Duo.infer;

const INVITE = '/duo-invites/{id}';

export const duos = {
  mine: memberRoute('GET', '/duos', "The member's duos and pending invites")
    .meta(madeFrom('plans', 'profile'))
    .output(type({ duos: Duo.array(), invites: DuoInvite.array() })),
  invite: memberRoute('POST', '/duo-invites', 'Invite a clubmate. Inviting them back accepts')
    .input(ById.merge({ sport: Sport, memberId: Id }))
    .output(type({ formed: 'boolean' })),
  accept: memberRoute('POST', `${INVITE}/accept`, 'Form the duo').input(ById),
  decline: memberRoute('POST', `${INVITE}/decline`, 'Decline an invite').input(ById),
  withdraw: memberRoute('POST', `${INVITE}/withdraw`, 'Withdraw an invite').input(ById),
  dissolve: memberRoute(
    'DELETE',
    '/duos/{id}',
    'Dissolve a duo, and end what it had planned',
  ).input(ById),
};
