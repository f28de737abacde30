import type { PlayedEvening } from '@clubmatch/contract/evenings';
import type { FeedEntry } from '@clubmatch/contract/feed';
import { useRef } from 'react';
import { useAction } from '@/client/action';
import { usePagedQuery, useQuery } from '@/client/query';

type Kudos = FeedEntry['kudos'];

/** A tap shows at once. Quick taps are sent one after the other, so that the last one stands. */
function useKudos(route: 'feed.setKudos' | 'evenings.setKudos') {
  const setKudos = useAction(route);
  const lastSent = useRef<Promise<unknown>>(Promise.resolve());
  return (id: string, before: Kudos, show: (kudos: Kudos) => void) => {
    const given = !before.given;
    show({ given, count: before.count + (given ? 1 : -1) });
    lastSent.current = lastSent.current.then(async () => {
      if (!(await setKudos.attempt({ id, given }))) show(before);
    });
  };
}

/** The club's confirmed matches, or one member's. */
export function useFeed(memberId?: string) {
  const feed = usePagedQuery('feed.list', { memberId });
  const toggle = useKudos('feed.setKudos');
  const toggleKudos = ({ match: { id }, kudos: before }: FeedEntry) =>
    toggle(id, before, (kudos) =>
      feed.patchItems((entry) => (entry.match.id === id ? { ...entry, kudos } : entry)),
    );
  return { ...feed, toggleKudos };
}

export function usePlayedEvenings() {
  const played = usePagedQuery('evenings.played', {});
  const toggle = useKudos('evenings.setKudos');
  const toggleKudos = ({ id, kudos: before }: PlayedEvening) =>
    toggle(id, before, (kudos) =>
      played.patchItems((evening) => (evening.id === id ? { ...evening, kudos } : evening)),
    );
  return { ...played, toggleKudos };
}

export const useHeadToHead = (id: string) => useQuery('feed.headToHead', { id });
