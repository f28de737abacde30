import { createStore, useStore } from './store';

/** False when the device has no network, or the latest request got no answer. */
export const online = createStore(true);

/** When the saved data was last known to be current, in milliseconds since the epoch. */
export const lastUpdated = createStore<number | null>(null);

export const useIsOnline = () => useStore(online);
