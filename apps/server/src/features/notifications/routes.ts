import { inSystem } from '../../platform/database/scopes';
import { forMember, forSlowWork } from '../../platform/http/implement';
import { vapidKeys } from '../../platform/push/vapid-keys';
import { deviceAt, registerDevice } from './devices';
import { markRead, readInbox, readUnread } from './inbox';
import { mutedKinds, switchKind } from './kinds';

export const notificationsRoutes = {
  inbox: forMember.notifications.inbox.handler(({ context, input }) =>
    readInbox(context.scope, input.cursor),
  ),
  unread: forMember.notifications.unread.handler(({ context }) => readUnread(context.scope)),
  markRead: forMember.notifications.markRead.handler(({ context, input }) =>
    markRead(context.scope, input.ids),
  ),
  settings: forMember.notifications.settings.handler(async ({ context: { scope } }) => ({
    muted: await mutedKinds(scope),
  })),
  switchKind: forMember.notifications.switchKind.handler(({ context: { scope }, input }) =>
    switchKind(scope, input.kind, input.on),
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
