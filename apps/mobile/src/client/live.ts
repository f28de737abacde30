import { LIVE_PATH } from '@clubmatch/contract/live';
import { createLiveSocket } from './live-socket';
import { serverUrl } from './server-address';
import { accessToken, endSession } from './session';
import { createStore } from './store';

export const live = createLiveSocket({
  connect: () => new WebSocket(serverUrl(LIVE_PATH).replace(/^http/, 'ws')),
  token: accessToken,
  onMembershipInactive: () => void endSession('membership_inactive'),
});

/** False while the app is in the background or its tab is hidden. */
export const inForeground = createStore(true);
