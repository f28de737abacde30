import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchOtherTabs } from '@/platform/device';
import { storage } from '@/platform/storage';
import { onEveryHalfHour } from './club-clock';
import { online } from './connection';
import { finishSignOut } from './leaving';
import { inForeground, live } from './live';
import { reloadMe, reloadMeAs } from './me';
import { lookForNewerVersion } from './newer-version';
import { outbox } from './outbox';
import { OUTBOX_PREFIX } from './outbox-queue';
import { reloader, reloadShown } from './reload';
import { serverUrl } from './server-address';
import {
  endSession,
  forgetAccessToken,
  memberIdOf,
  session,
  SESSION_KEY,
  type SignedIn,
} from './session';
import { resumeSession } from './sign-in';

const PROBE_INTERVAL = 4000;

async function probe() {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PROBE_INTERVAL * 2);
  const response = await fetch(serverUrl('/api/health'), { signal: abort.signal }).catch(
    () => null,
  );
  clearTimeout(timer);
  if (response?.ok) online.set(true);
}

function resume() {
  live.wake();
  void outbox.flush();
  void lookForNewerVersion();
  finishSignOut().catch(() => {});
}

/** Another tab signed out or in, and the cookie that both share went with it. */
async function followOtherTab() {
  const theirs = await storage.get<SignedIn>(SESSION_KEY);
  if ((theirs?.me.id ?? null) === memberIdOf(session.get())) return;
  forgetAccessToken();
  await (theirs ? resumeSession() : endSession('left'));
}

/** Ties the session, socket, outbox and queries to the network and the app's state. */
export function keepCurrent() {
  let member: string | null = null;
  let listener: string | null = null;
  const prober = setInterval(() => {
    if (!online.get() && inForeground.get()) void probe();
  }, PROBE_INTERVAL);
  // Left alone, NetInfo would keep calling a Google host to see if the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const appState = AppState.addEventListener('change', (state) =>
    inForeground.set(state === 'active'),
  );

  const subscriptions = [
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) online.set(false);
      else if (!online.get()) void probe();
    }),
    online.subscribe((isOnline) => {
      if (!isOnline) return;
      resume();
      reloader.catchUp();
    }),
    inForeground.subscribe((isInFront) => {
      if (!isInFront) return;
      resume();
      void reloadShown();
    }),
    // Starts pass, invitations expire and the day changes without any write.
    onEveryHalfHour(reloader.catchUp),
    reloader.watch({
      route: 'members.me',
      input: undefined,
      reply: () => session.get(),
      isShown: inForeground.get,
      load: reloadMeAs,
    }),
    session.subscribe((next) => {
      if (memberIdOf(next) === member) return;
      member = memberIdOf(next);
      void outbox.open(member);
    }),
    session.subscribe((next) => {
      // The server gives an unconfirmed member no socket.
      const confirmed = next.status === 'signedIn' && next.me.confirmed ? next.me.id : null;
      if (confirmed === listener) return;
      listener = confirmed;
      if (listener) live.start();
      else live.stop();
    }),
    live.subscribe((frame) => {
      reloader.hear(frame);
      if (frame.type !== 'ready') return;
      void outbox.flush();
      void lookForNewerVersion();
      online.set(true);
    }),
    watchOtherTabs((key) => {
      if (key === SESSION_KEY) void followOtherTab();
      if (key.startsWith(OUTBOX_PREFIX)) void outbox.open(member);
    }),
  ];
  void resumeSession()
    .catch(() => endSession(undefined))
    .then(() => Promise.allSettled([reloadMe(), finishSignOut()]));

  return () => {
    clearInterval(prober);
    appState.remove();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    live.stop();
  };
}
