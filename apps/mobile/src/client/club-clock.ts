import { MINUTE, minutesOf } from '@clubmatch/domain/dates';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from './session';

/** The club's clock as the server last told it, so a phone abroad or set wrong makes no difference. */
export function useClubClock() {
  const session = useSession();
  const signedIn = session.status === 'signedIn';
  const skew = signedIn ? session.clockSkew : 0;
  const offset = (signedIn && /[+-]\d\d:\d\d$/.exec(session.me.club.now)?.[0]) || '+00:00';
  return useMemo(() => {
    const ahead = (offset.startsWith('-') ? -1 : 1) * minutesOf(offset.slice(1)) * MINUTE;
    return {
      now: (deviceTime = Date.now()) => deviceTime + skew,
      /** What the club's clock showed when this device's showed `deviceTime`. */
      clubTime: (deviceTime = Date.now()) =>
        new Date(deviceTime + skew + ahead).toISOString().slice(0, 19) + offset,
    };
  }, [skew, offset]);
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
