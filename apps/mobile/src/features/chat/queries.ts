import type { Conversation } from '@clubmatch/contract/chat';
import { useMemo } from 'react';
import { useAction } from '@/client/action';
import { useQueued } from '@/client/outbox';
import { usePagedQuery, useQuery } from '@/client/query';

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

export const useMatchOf = ({ kind, id }: Conversation['about']) =>
  useQuery('matches.get', kind === 'match' ? { id } : null);
