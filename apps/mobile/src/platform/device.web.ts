import type * as Phone from './device';

export const device: typeof Phone.device = 'browser';

export const serverOrigin = window.location.origin;

/** The browser holds the token in a cookie that scripts cannot read. */
export const refreshTokens: typeof Phone.refreshTokens = {
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
};

export const watchOtherTabs: typeof Phone.watchOtherTabs = (listener) => {
  const report = (event: StorageEvent) => listener(event.key ?? '');
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
};
