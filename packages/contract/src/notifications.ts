import { noticeKinds } from '@clubmatch/domain/notices';
import { type } from 'arktype';
import { madeFrom, memberRoute } from './route';

export const notificationsRefusals = {} as const;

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

export const notifications = {
  settings: memberRoute('GET', '/notifications', 'Which kinds are switched off')
    .meta(madeFrom('profile'))
    .output(type({ muted: NoticeKind.array() })),
  switchKind: memberRoute('PUT', '/notifications/{kind}', 'Switch one kind on or off')
    .meta({ access: 'member', unlocked: true })
    .input(type({ kind: NoticeKind, on: 'boolean' })),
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
