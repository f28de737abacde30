import { MAX_MOMENTS, MAX_NOTE } from '@clubmatch/domain/challenges';
import { MAX_INVITATION_NOTE, NAME_SEARCH } from '@clubmatch/domain/invitations';
import { MAX_NAME_LENGTH } from '@clubmatch/domain/joining';
import { type } from 'arktype';
import { ById, ClubTime, Id, Language, Moment, NextCursor, Paging, Sport, text } from './fields';
import { adminRoute, madeFrom, memberRoute, publicRoute, unlocked } from './route';

export const invitationsRefusals = {
  own_address_unproved: 409,
  inviting_off: 403,
  not_invitable: 409,
  already_invited: 409,
  invited_too_often: 409,
} as const;

export const InvitationForm = type({ language: Language, note: text(MAX_INVITATION_NOTE, 0) });
export type InvitationForm = typeof InvitationForm.infer;

/** Every number counts people on the list. */
const Mailing = type({
  canMail: 'boolean',
  perHour: 'number',
  language: Language,
  note: 'string',
  /** Null until an admin has chosen. */
  membersMayInvite: 'boolean | null',
  toInvite: 'number',
  toRemind: 'number',
  leftOut: { juniors: 'number', withoutAddress: 'number', neverAgain: 'number' },
  waiting: 'number',
  sent: 'number',
  undelivered: 'number',
  /** Of those who were invited. */
  joined: 'number',
});
export type Mailing = typeof Mailing.infer;

export const NameSearch = type({ name: text(MAX_NAME_LENGTH, NAME_SEARCH.leastLetters) });

/** `name` is one that the search gave. */
const Invitee = ById.merge({ name: text(MAX_NAME_LENGTH * 2) });

const ListedChallenge = Invitee.merge({
  sport: Sport,
  moments: Moment.array().atLeastLength(1).atMostLength(MAX_MOMENTS),
  note: text(MAX_NOTE, 0),
});
export type ListedChallenge = typeof ListedChallenge.infer;

export const invitations = {
  options: memberRoute('GET', '/invitations/options', 'How the member can bring clubmates in')
    .meta(madeFrom('club'))
    .output(
      type({
        byName: 'boolean',
        /** Where clubmates register. It does not hold the club's secret. */
        link: 'string | null',
        /** How many have joined, while that is hardly anybody. */
        nearlyEmptyWith: 'number | null',
      }),
    ),
  search: memberRoute('POST', '/invitations/search', 'Find a listed adult who has not joined')
    .meta(unlocked)
    .input(NameSearch)
    .output(type({ names: 'string[]', tooMany: 'boolean' })),
  toGame: memberRoute(
    'POST',
    '/invitations/to-game',
    'Invite them to a game that one plays in; the same id has one effect',
  ).input(Invitee.merge({ gameId: Id })),
  toChallenge: memberRoute(
    'POST',
    '/invitations/to-challenge',
    'Challenge them to singles; the same id has one effect',
  ).input(ListedChallenge),
  sent: memberRoute('GET', '/invitations', "The member's invites that are open or were declined")
    .meta(madeFrom('plans', 'games'))
    .output(
      type({
        items: type({
          id: 'string',
          name: 'string',
          sport: Sport,
          gameId: 'string | null',
          until: ClubTime,
          declined: 'boolean',
        }).array(),
      }),
    ),
  withdraw: memberRoute('DELETE', '/invitations/{id}', 'Withdraw such an invite').input(ById),

  clubOfGame: publicRoute('GET', '/games/{id}/club', 'The club whose game a shared link leads to')
    .input(ById)
    .output(type({ clubName: 'string' })),

  mailing: adminRoute('GET', '/admin/mailing', "Whom the club's invitation would reach, and has")
    .meta(madeFrom('admin'))
    .output(Mailing),
  undelivered: adminRoute('GET', '/admin/mailing/undelivered', 'Whom it did not reach, by name')
    .meta(madeFrom('admin'))
    .input(Paging)
    .output(
      type({
        items: type({
          federationNo: 'string',
          fullName: 'string',
          email: 'string',
          why: "'refused' | 'failed' | 'unsure'",
        }).array(),
        next: NextCursor,
      }),
    ),
  preview: adminRoute('GET', '/admin/mailing/preview', 'The words of the invitation')
    .meta(madeFrom('club'))
    .input(type({ language: Language }))
    .output(type({ subject: 'string', text: 'string', button: 'string', footer: 'string' })),
  sendTest: adminRoute('POST', '/admin/mailing/test', 'Mail the invitation to oneself').input(
    InvitationForm,
  ),
  send: adminRoute(
    'POST',
    '/admin/mailing',
    'Invite everybody who has not registered and was not invited before',
  ).input(InvitationForm),
  remind: adminRoute('POST', '/admin/mailing/reminder', 'Remind those who have not joined, once'),
  cancel: adminRoute('DELETE', '/admin/mailing', 'Send none of the mails that are still waiting'),
  allowByName: adminRoute(
    'PUT',
    '/admin/inviting-by-name',
    'Say whether members may invite listed clubmates by name',
  ).input(type({ allowed: 'boolean' })),
};
