import { inSystem } from '../../platform/database/scopes';
import { forMember, forSlowWork } from '../../platform/http/implement';
import { vapidKeys } from '../../platform/push/vapid-keys';
import { deviceAt, registerDevice } from './devices';
import { mutedKinds, switchKind } from './kinds';

export const notificationsRoutes = {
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
