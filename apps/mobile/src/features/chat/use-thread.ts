import type { MessagePage } from '@clubmatch/contract/chat';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useMemo } from 'react';
import { call } from '@/client/api';
import { type QueryKey, recall, remember } from '@/client/cache';
import { isFinal } from '@/client/failure';
import { useShownOnScreen } from '@/client/last-updated';
import { inForeground, live } from '@/client/live';
import { outbox } from '@/client/outbox';
import { useMe } from '@/client/session';
import { useStore } from '@/client/store';
import { createSocketTransport } from './socket-transport';
import { createThread } from './thread';
import { toPage } from './thread-state';

const SAVED_MESSAGES = 50;

export const TransportContext = createContext(createSocketTransport({ live, outbox, call }));

/**
 * Opens a thread while its screen is mounted, and saves its last messages on the device.
 * `showsNewest` is false while the member has scrolled up, where a new message is off screen.
 */
export function useThread(threadId: string, showsNewest: boolean) {
  const transport = use(TransportContext);
  const memberId = useMe().id;
  const { thread, key } = useMemo(() => {
    const key: QueryKey = [memberId, 'chat.messages', { id: threadId }, false];
    const saved = recall(key)?.[0] as MessagePage | undefined;
    return { key, thread: createThread({ transport, threadId, memberId, saved }) };
  }, [transport, threadId, memberId]);
  useEffect(() => thread.open(), [thread]);
  useShownOnScreen(key);

  const isFocused = useIsFocused();
  const isInFront = useStore(inForeground);
  const isWatched = isFocused && isInFront && showsNewest;
  useEffect(() => thread.watch(isWatched), [thread, isWatched]);

  useEffect(
    () =>
      thread.state.subscribe((next) => {
        if (isFinal(next.error)) remember(key, undefined);
        else if (next.messages && !next.error) remember(key, [toPage(next, SAVED_MESSAGES)]);
      }),
    [thread, key],
  );
  return { thread, ...useStore(thread.state) };
}
