import { MOST_MARKED_READ, noticeKinds } from '@clubmatch/domain/notices';
import { type } from 'arktype';
import { ClubTime, Id, Language, NextCursor, Paging } from './fields';
import { madeFrom, memberRoute, unlocked } from './route';

const NoticeKind = type.enumerated(...noticeKinds);

const base64url = (length: number) =>
  type(new RegExp(`^[\\w-]{${length}}={0,2}$`)).describe('a key in base64url');

export const PushAddress = type.or(
  { via: "'expo'", token: type(/^Expo(?:nent)?PushToken\[[\w-]{1,200}\]$/).as<string>() },
  {
    via: "'web'",
    endpoint: type(/^https?:\/\/[!-~]{1,2000}$/).as<string>(),
    keys: { p256dh: base64url(87), auth: base64url(22) },
  },
);
export type PushAddress = typeof PushAddress.infer;

/** Notices are worded in the member's language, unless the app is showing another. */
const Wording = type({ 'language?': Language });

const Notice = type({
  id: 'string',
  kind: 'string',
  title: 'string',
  body: 'string',
  /** The app route that a tap opens. */
  path: 'string',
  /** Whoever acted, if the member may meet them. */
  actorId: 'string | null',
  at: ClubTime,
  /** Of the plan that it is about. */
  start: ClubTime.or('null'),
  endsPlan: 'boolean',
  unread: 'boolean',
});
export type Notice = typeof Notice.infer;

const Unread = type({
  items: type({ id: 'string', subjectId: 'string | null', needsAnswer: 'boolean' }).array(),
  /** Those that ended a plan which had yet to start, soonest first. */
  endedPlans: Notice.array(),
});
export type Unread = typeof Unread.infer;

const MailSettings = type({
  /**
   * Mail goes to the member's `own` address once that is proved or on the club's list, and else to
   * the `listed` one. `unavailable` is a server that sends no mail.
   */
  to: "'own' | 'listed' | 'nobody' | 'refused' | 'unavailable'",
  ownAddress: 'string',
  /** The kinds that are mailed. */
  kinds: NoticeKind.array(),
});
export type MailSettings = typeof MailSettings.infer;

export const notifications = {
  inbox: memberRoute('GET', '/notices', "The member's notices, newest first")
    .meta(madeFrom('notices', 'reach', 'profile'))
    .input(Paging.merge(Wording))
    .output(type({ items: Notice.array(), next: NextCursor })),
  unread: memberRoute('GET', '/notices/unread', 'The notices that the member has not seen')
    .meta(madeFrom('notices', 'profile'))
    .input(Wording)
    .output(Unread),
  markRead: memberRoute(
    'POST',
    '/notices/read',
    'Mark notices as seen, so that they are not mailed',
  )
    .meta(unlocked)
    .input(type({ ids: Id.array().atMostLength(MOST_MARKED_READ) })),
  settings: memberRoute('GET', '/notifications', 'Which kinds are not pushed')
    .meta(madeFrom('profile'))
    .output(type({ muted: NoticeKind.array() })),
  switchKind: memberRoute('PUT', '/notifications/{kind}', 'Switch the pushes of one kind on or off')
    .meta(unlocked)
    .input(type({ kind: NoticeKind, on: 'boolean' })),
  mail: memberRoute('GET', '/mail', 'Where notices are mailed, and which kinds')
    .meta(madeFrom('profile'))
    .output(MailSettings),
  switchMail: memberRoute('PUT', '/mail/{kind}', 'Switch the mails of one kind on or off')
    .meta(unlocked)
    .input(type({ kind: NoticeKind, on: 'boolean' })),
  proveAddress: memberRoute(
    'POST',
    '/mail/proof',
    "Mail a link that proves the account's address",
  ).meta(unlocked),
  pushService: memberRoute('GET', '/push', 'What a device needs to subscribe')
    .meta(madeFrom())
    .output(
      /** Null on a server that sends no pushes, such as the demo. */
      type({ webPushKey: 'string | null' }),
    ),
  registerDevice: memberRoute(
    'PUT',
    '/push/device',
    'Push to this device for as long as this sign-in lasts',
  ).input(type({ device: PushAddress })),
};
