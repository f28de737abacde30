import { useEffect } from 'react';
import { useIsOnline } from '@/client/connection';
import { inForeground } from '@/client/live';
import { beforeSignOut } from '@/client/sign-in';
import { createStore, useStore } from '@/client/store';
import { push } from '@/platform/push';
import { openNotice } from './open-notice';
import { usePermission } from './permission';
import { registerThisDevice } from './queries';

/** True when notifications are allowed, and still this device could not be signed up for them. */
export const registrationFailed = createStore(false);

/** While a member is signed in: keeps this device registered, and follows a tapped notification. */
export function PushLink() {
  const allowed = usePermission() === 'granted';
  const isOnline = useIsOnline();
  const isInFront = useStore(inForeground);

  // Again at each return, because a device's address can change at any time.
  useEffect(() => {
    if (!allowed || !isOnline || !isInFront) return;
    registerThisDevice().then(
      () => registrationFailed.set(false),
      () => registrationFailed.set(true),
    );
  }, [allowed, isOnline, isInFront]);

  useEffect(() => push.onTap(openNotice), []);
  // Signing out does not wait for a push service.
  useEffect(() => beforeSignOut(() => Promise.resolve(void push.forget().catch(() => {}))), []);
  return null;
}
