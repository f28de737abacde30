import { inSystem } from '../../platform/database/scopes';
import { forMember, forSlowWork } from '../../platform/http/implement';
import { vapidKeys } from '../../platform/push/vapid-keys';
import { deviceAt, registerDevice } from './devices';
import { markRead, readInbox, readUnread } from './inbox';
import { mutedKinds, switchKind } from './kinds';
import { readMailSettings, switchMail } from './mail/preferences';
import { requestProof } from './mail/proving';

export const notificationsRoutes = {
  inbox: forMember.notifications.inbox.handler(({ context, input }) =>
    readInbox({ ...context.scope, ...input }, input.cursor),
  ),
  unread: forMember.notifications.unread.handler(({ context, input }) =>
    readUnread({ ...context.scope, ...input }),
  ),
  markRead: forMember.notifications.markRead.handler(({ context, input }) =>
    markRead(context.scope, input.ids),
  ),
  settings: forMember.notifications.settings.handler(async ({ context: { scope } }) => ({
    muted: await mutedKinds(scope),
  })),
  switchKind: forMember.notifications.switchKind.handler(({ context: { scope }, input }) =>
    switchKind(scope, input.kind, input.on),
  ),
  mail: forSlowWork.notifications.mail.handler(({ context }) =>
    readMailSettings(context.services, context.caller),
  ),
  switchMail: forMember.notifications.switchMail.handler(({ context: { scope }, input }) =>
    switchMail(scope, input.kind, input.on),
  ),
  proveAddress: forMember.notifications.proveAddress.handler(({ context }) =>
    requestProof(context.scope),
  ),
  pushService: forSlowWork.notifications.pushService.handler(async ({ context: { services } }) => ({
    webPushKey: services.settings.push === 'send' ? (await vapidKeys(services)).publicKey : null,
  })),
  registerDevice: forSlowWork.notifications.registerDevice.handler(
    ({ context: { services, caller }, input }) => {
      const device = deviceAt(input.device, services.settings);
      return inSystem(services, (scope) => registerDevice(scope, caller.sessionId, device));
    },
  ),
};
