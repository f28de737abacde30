import { useAction } from '@/client/action';
import { call } from '@/client/api';
import { usePagedQuery, useQuery } from '@/client/query';
import { push } from '@/platform/push';

export const useInbox = () => usePagedQuery('notifications.inbox', {});

export const useUnreadNotices = () => useQuery('notifications.unread');

export const useMarkRead = () => useAction('notifications.markRead');

export const useNotificationSettings = () => useQuery('notifications.settings');

export const useSwitchKind = () => useAction('notifications.switchKind');

export const useMailSettings = () => useQuery('notifications.mail');

export const useSwitchMail = () => useAction('notifications.switchMail');

export const useProveAddress = () => useAction('notifications.proveAddress');

export async function registerThisDevice() {
  const { webPushKey } = await call('notifications.pushService');
  // No key means that this server sends no pushes, to phones either.
  const device = webPushKey && (await push.address(webPushKey));
  if (device) await call('notifications.registerDevice', { device });
}
