import type { PushAddress } from '@clubmatch/contract/notifications';
import { isRunningInExpoGo } from 'expo';
import type * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `installFirst` is Safari on an iPhone, which only notifies for an app on the Home Screen. */
export type Permission = 'granted' | 'denied' | 'undecided' | 'installFirst' | 'unavailable';

// Expo Go has no push, and on Android loading the module there throws.
const notifications = isRunningInExpoGo() ? null : (require('expo-notifications') as typeof Expo);

// The server sends none for a thread that is on screen, so whatever arrives is news.
notifications?.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android only asks for permission, and only gives a token, once there is a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await notifications?.setNotificationChannelAsync('default', {
    name: 'Clubmatch',
    importance: notifications.AndroidImportance.HIGH,
  });
}

export const push = {
  async permission(): Promise<Permission> {
    if (!notifications) return 'unavailable';
    const { granted, status, canAskAgain } = await notifications.getPermissionsAsync();
    if ((status as string) === 'granted') return 'granted';
    // From Android 13, the status is "denied" before anybody has been asked.
    return canAskAgain && !granted ? 'undecided' : 'denied';
  },

  async ask(): Promise<void> {
    await openChannel();
    await notifications?.requestPermissionsAsync();
  },

  /** Where a refusal can be undone. A web page has no way to open that. */
  openSettings: (() => Linking.openSettings()) as (() => Promise<void>) | null,

  /** Throws when the push service is out of reach, or the build has no EAS project id. */
  async address(_webPushKey: string): Promise<PushAddress | null> {
    await openChannel();
    const token = await notifications?.getExpoPushTokenAsync();
    return token ? { via: 'expo', token: token.data } : null;
  },

  /** Works offline too, when the server cannot hear of a sign-out yet. */
  async forget(): Promise<void> {
    await notifications?.dismissAllNotificationsAsync();
    await notifications?.unregisterForNotificationsAsync();
  },

  /** Hears the path of each tapped notification, also of the one that started the app. */
  onTap(listener: (path: unknown) => void): () => void {
    const follow = (response: Expo.NotificationResponse | null | undefined) => {
      if (!response) return;
      notifications?.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.path);
    };
    follow(notifications?.getLastNotificationResponse());
    const subscription = notifications?.addNotificationResponseReceivedListener(follow);
    return () => subscription?.remove();
  },
};
