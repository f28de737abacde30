import type { Me } from '@clubmatch/contract/members';
import { fingerprint } from '@clubmatch/contract/outline';
import { storage } from '@/platform/storage';
import { callAny } from './api';
import { forgetSaved, restoreSaved } from './cache';
import type { Urgency } from './reloader';
import { memberIdOf, session, SESSION_KEY, type SignedIn } from './session';

export async function enter(me: Me, clockSkew = Date.parse(me.club.now) - Date.now()) {
  const next: SignedIn = { status: 'signedIn', me, clockSkew };
  const previous = memberIdOf(session.get());
  // Around a switch of clubs, the new club may have answered a query of the old one.
  if (previous !== null && previous !== me.id) await forgetSaved();
  if (previous !== me.id) await restoreSaved(me.id);
  session.set(next);
  await storage.set(SESSION_KEY, { ...next, madeUnder: fingerprint });
}

const MOST_DRIFT_MS = 5000;

/** Of the club's time it keeps only the offset. */
const timeless = (me: Me) =>
  JSON.stringify({ ...me, club: { ...me.club, now: me.club.now.slice(-6) } });

let latest = 0;

export const reloadMe = () => reloadMeAs('foreground');

export async function reloadMeAs(urgency: Urgency) {
  const member = memberIdOf(session.get());
  if (!member) return;
  const mine = ++latest;
  const me = (await callAny('members.me', undefined, urgency)) as Me;
  const known = session.get();
  if (mine !== latest || known.status !== 'signedIn' || known.me.id !== member) return;
  // A new session draws every screen again, which the passing of time alone does not call for.
  const drift = Math.abs(Date.parse(me.club.now) - Date.now() - known.clockSkew);
  if (drift > MOST_DRIFT_MS || timeless(me) !== timeless(known.me)) await enter(me);
}
