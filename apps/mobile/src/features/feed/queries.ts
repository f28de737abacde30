import type { FeedEntry } from '@clubmatch/contract/feed';
import { useRef } from 'react';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

/** The club's confirmed matches, or one member's. */
export function useFeed(memberId?: string) {
  const feed = usePagedQuery('feed.list', { memberId });
  const setKudos = useAction('feed.setKudos');
  const lastSent = useRef<Promise<unknown>>(Promise.resolve());

  /** Shows at once. Quick taps are sent one after the other, so that the last one stands. */
  function toggleKudos({ match: { id }, kudos: before }: FeedEntry) {
    const show = (kudos: FeedEntry['kudos']) =>
      feed.patchItems((entry) => (entry.match.id === id ? { ...entry, kudos } : entry));
    const given = !before.given;
    show({ given, count: before.count + (given ? 1 : -1) });
    lastSent.current = lastSent.current.then(async () => {
      if (!(await setKudos.attempt({ id, given }))) show(before);
    });
  }

  return { ...feed, toggleKudos };
}

export const useHeadToHead = (id: string) => useQuery('feed.headToHead', { id });
