import { useEffect } from 'react';
import type * as Phone from './splash';

// A built page has the splash and the fonts in it (scripts/web-page.mjs). Expo's own page has neither.
if (__DEV__) {
  const { loadAsync } = require('expo-font') as typeof import('expo-font');
  void loadAsync({ ...(require('./font-files') as typeof import('./font-files')) });
}

export const useSplash: typeof Phone.useSplash = (started) => {
  useEffect(() => {
    if (started) document.getElementById('splash')?.remove();
  }, [started]);
  return started;
};
