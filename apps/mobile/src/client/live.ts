import { LIVE_PATH } from '@clubmatch/contract/live';
import { createLiveSocket } from './live-socket';
import { reloadMe } from './me';
import { serverUrl } from './server-address';
import { accessToken } from './session';
import { createStore } from './store';

export const live = createLiveSocket({
  connect: () => new WebSocket(serverUrl(LIVE_PATH).replace(/^http/, 'ws')),
  token: accessToken,
  // The refusal of a request ends the session, and says which club and whom to ask.
  onMembershipInactive: () => void reloadMe().catch(() => {}),
});

/** False while the app is in the background or its tab is hidden. */
export const inForeground = createStore(true);
