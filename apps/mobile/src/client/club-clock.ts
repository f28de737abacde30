import { MINUTE, minutesOf } from '@clubmatch/domain/dates';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { session, useSession } from './session';
import { createSignal } from './store';

const HALF_HOUR = 30 * MINUTE;

/** The club's time may be known a moment ahead, and the server must have passed the half hour too. */
const MARGIN_MS = 2000;

function settingOf(current: ReturnType<typeof session.get>) {
  const signedIn = current.status === 'signedIn';
  return {
    skew: signedIn ? current.clockSkew : 0,
    offset: (signedIn && /[+-]\d\d:\d\d$/.exec(current.me.club.now)?.[0]) || '+00:00',
  };
}

function createClock({ skew, offset }: ReturnType<typeof settingOf>) {
  const ahead = (offset.startsWith('-') ? -1 : 1) * minutesOf(offset.slice(1)) * MINUTE;
  return {
    now: (deviceTime = Date.now()) => deviceTime + skew,
    /** What the club's clock showed when this device's showed `deviceTime`. */
    clubTime: (deviceTime = Date.now()) =>
      new Date(deviceTime + skew + ahead).toISOString().slice(0, 19) + offset,
  };
}

const clubTimeNow = () => createClock(settingOf(session.get())).clubTime();
const today = () => clubTimeNow().slice(0, 10);

const halfHours = createSignal<void>();

/** Calls back just after each whole and half hour on the club's clock, until it is stopped. */
export function onEveryHalfHour(callback: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function wait() {
    clearTimeout(timer);
    const passed = Date.parse(`${clubTimeNow().slice(0, 19)}Z`) % HALF_HOUR;
    timer = setTimeout(tick, HALF_HOUR - passed + MARGIN_MS);
  }
  function tick() {
    halfHours.emit();
    callback();
    wait();
  }
  const unsubscribe = session.subscribe(wait);
  wait();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * The club's clock as the server last told it, so a phone abroad or set wrong makes no difference.
 * It is a new object after midnight, so that "Today" and "Tomorrow" are worded again.
 */
export function useClubClock() {
  const { skew, offset } = settingOf(useSession());
  const date = useSyncExternalStore(halfHours.subscribe, today);
  return useMemo(() => ({ ...createClock({ skew, offset }), date }), [skew, offset, date]);
}

/** The server's time in milliseconds, for what changes as time passes. It ticks twice a minute. */
export function useNow() {
  const { now } = useClubClock();
  const [deviceTime, tick] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => tick(Date.now()), MINUTE / 2);
    return () => clearInterval(timer);
  }, []);
  return now(deviceTime);
}
