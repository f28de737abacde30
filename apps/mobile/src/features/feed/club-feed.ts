import type { PlayedEvening } from '@clubmatch/contract/evenings';
import type { FeedEntry } from '@clubmatch/contract/feed';
import { useFeed, usePlayedEvenings } from './queries';

const timeOf = (item: FeedEntry | PlayedEvening) =>
  Date.parse('match' in item ? item.match.start : item.closedAt);

/** Before this time, a list may have items that are not loaded yet. */
function loadedSince({
  items,
  hasMore,
}: {
  items?: (FeedEntry | PlayedEvening)[];
  hasMore: boolean;
}) {
  const oldest = items?.at(-1);
  return hasMore && oldest ? timeOf(oldest) : -Infinity;
}

/** Matches and club evenings as one list, newest first, as far back as both are loaded. */
export function useClubFeed() {
  const [matches, evenings] = [useFeed(), usePlayedEvenings()];
  const behind = loadedSince(evenings) > loadedSince(matches) ? evenings : matches;
  const items = [...(matches.items ?? []), ...(evenings.items ?? [])]
    .filter((item) => timeOf(item) >= loadedSince(behind))
    .sort((one, other) => timeOf(other) - timeOf(one));
  const { hasMore, isLoadingMore, loadMore } = behind;
  const refresh = () => Promise.all([matches.refresh(), evenings.refresh()]);
  const query = {
    data: matches.data,
    error: matches.error,
    refresh,
    hasMore,
    isLoadingMore,
    loadMore,
  };
  return { query, items, matches, evenings };
}
