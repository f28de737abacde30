/** How old a screen is: as old as the oldest of the replies that it shows. */
import { useRoute } from 'expo-router';
import { useEffect } from 'react';
import { idOf, savedAt, type QueryKey } from './cache';
import { createStore, useStore } from './store';

const shown = createStore<{ screen: string; key: QueryKey }[]>([]);

export function useShownOnScreen(key: QueryKey | null) {
  const screen = useRoute().key;
  const id = key && idOf(key);
  useEffect(() => {
    if (!id) return;
    const use = { screen, key: JSON.parse(id) as QueryKey };
    shown.set([...shown.get(), use]);
    return () => shown.set(shown.get().filter((other) => other !== use));
  }, [screen, id]);
}

/** In milliseconds since the epoch. Undefined for a screen of which nothing is saved. */
export function useLastUpdated() {
  const screen = useRoute().key;
  const times = useStore(shown).flatMap((use) => (use.screen === screen && savedAt(use.key)) || []);
  return times.length > 0 ? Math.min(...times) : undefined;
}
