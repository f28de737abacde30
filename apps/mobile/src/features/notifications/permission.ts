import { useEffect } from 'react';
import { inForeground } from '@/client/live';
import { createStore, useStore } from '@/client/store';
import { push, type Permission } from '@/platform/push';

const permission = createStore<Permission | undefined>(undefined);

async function look() {
  permission.set(await push.permission().catch(() => 'unavailable' as const));
}

/** Looks again when the app comes back, since it may have been changed in the device's settings. */
export function usePermission() {
  const isInFront = useStore(inForeground);
  useEffect(() => {
    if (isInFront) void look();
  }, [isInFront]);
  return useStore(permission);
}

/** Call it straight from a tap, or Safari does not ask. */
export const askPermission = () => push.ask().then(look, look);

let asked = false;

/** For the tap after which a member waits for an answer: a challenge, or a message. */
export function askPermissionOnce() {
  if (asked || permission.get() !== 'undecided') return;
  asked = true;
  void askPermission();
}
