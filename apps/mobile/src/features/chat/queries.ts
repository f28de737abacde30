import type { Conversation, MessagePage } from '@clubmatch/contract/chat';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useMemo } from 'react';
import { useAction } from '@/client/action';
import { call } from '@/client/api';
import { recall, remember, type QueryKey } from '@/client/cache';
import { isFinal } from '@/client/failure';
import { useShownOnScreen } from '@/client/last-updated';
import { inForeground, live } from '@/client/live';
import { outbox, useQueued } from '@/client/outbox';
import { usePagedQuery, useQuery } from '@/client/query';
import { useMe } from '@/client/session';
import { useStore } from '@/client/store';
import { createSocketTransport } from './socket-transport';
import { createThread } from './thread';
import { toPage } from './thread-state';

const SAVED_MESSAGES = 50;

export const TransportContext = createContext(createSocketTransport({ live, outbox, call }));

/** A thread whose read mark waits for signal has been read, whatever the server last said. */
function useQueuedReads() {
  const marks = useQueued('chat.markRead');
  return <Thread extends { unread: number }>(id: string, thread: Thread) =>
    marks.some(({ input }) => input.id === id) ? { ...thread, unread: 0 } : thread;
}

export function useConversations() {
  const query = usePagedQuery('chat.conversations', {});
  const withReads = useQueuedReads();
  return { ...query, items: query.items?.map((one) => withReads(one.id, one)) };
}

export function useConversation(id: string) {
  const query = useQuery('chat.thread', { id });
  const withReads = useQueuedReads();
  return { ...query, data: query.data && withReads(id, query.data) };
}

export const useOpenDirect = () => useAction('chat.openDirect');
export const useDirectMessages = () => useQuery('chat.direct');
export const useSwitchDirect = () => useAction('chat.switchDirect');

/** In one thread, or in all. */
export function useUnread(threadId?: string) {
  const threads = useQuery('chat.unread').data?.items ?? [];
  const withReads = useQueuedReads();
  return threads
    .filter((thread) => !threadId || thread.threadId === threadId)
    .reduce((total, thread) => total + withReads(thread.threadId, thread).unread, 0);
}

/** Messages that wait in the outbox, or were refused. */
export function useUnsent(threadId: string) {
  const queued = useQueued('chat.send');
  return useMemo(
    () => queued.filter(({ input }) => input.threadId === threadId),
    [queued, threadId],
  );
}

/** The threads with such messages, the one written in last first. */
export const useThreadsWithUnsent = () => [
  ...new Set(
    useQueued('chat.send')
      .map(({ input }) => input.threadId)
      .reverse(),
  ),
];

/** `showsNewest` is false while the member has scrolled up, where a new message is off screen. */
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

export const useMatchOf = ({ kind, id }: Conversation['about']) =>
  useQuery('matches.get', kind === 'match' ? { id } : null);
