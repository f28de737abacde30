import { createStore, useStore } from './store';

/** False when the device has no network, or the latest request got no answer. */
export const online = createStore(true);

/** True while the server refuses this version of the phone app. */
export const appIsTooOld = createStore(false);

export const useIsOnline = () => useStore(online);
