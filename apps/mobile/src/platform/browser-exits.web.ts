import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type * as Phone from './browser-exits';

/** Only the newest hears of Back: a question stands over a sheet, and that over a form. */
const holders: ((event: Event) => void)[] = [];

export const hearBackBeforeRouter: typeof Phone.hearBackBeforeRouter = () =>
  window.addEventListener('popstate', (event) => holders.at(-1)?.(event));

/** Nothing while the address is another screen's, which means that the router is still moving. */
const entryAt = (pathname: string) =>
  location.pathname === pathname ? { state: history.state as unknown, url: location.href } : null;

export const useBrowserBack: typeof Phone.useBrowserBack = (active, onBack) => {
  const pathname = usePathname();
  const tell = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    let entry = entryAt(pathname);

    // A browser has already moved when it tells. So hide that from the router, and put the entry back.
    function hold(event: Event) {
      // The router itself steps back to this screen when one over it closes.
      if (location.pathname === pathname) return void (entry = entryAt(pathname));
      if (!entry) return;
      event.stopImmediatePropagation();
      history.pushState(entry.state, '', entry.url);
      tell(() => {
        entry = null;
        history.back();
      });
    }

    holders.push(hold);
    return () => void holders.splice(holders.indexOf(hold), 1);
  }, [active, pathname]);
};

export const useUnloadWarning: typeof Phone.useUnloadWarning = (active) => {
  useEffect(() => {
    if (!active) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [active]);
};
