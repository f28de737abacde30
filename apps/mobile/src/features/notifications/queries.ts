import { useAction } from '@/client/action';
import { call } from '@/client/api';
import { usePagedQuery, useQuery } from '@/client/query';
import { useLanguage } from '@/i18n/language';
import { push } from '@/platform/push';

/** The server words notices, in the language that this device shows. */
const useWording = () => ({ language: useLanguage() });

export const useInbox = () => usePagedQuery('notifications.inbox', useWording());

export const useUnreadNotices = () => useQuery('notifications.unread', useWording());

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
