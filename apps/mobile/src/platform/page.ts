import type { View } from 'react-native';

/** What only a browser's page has. A phone needs none of it. */
export const page = {
  setTitle(_title: string) {},

  /** Screen readers choose their voice by it. */
  setLanguage(_code: string) {},

  /** Keeps a finger on the view from scrolling the page. Returns the way to stop that. */
  holdStill(_view: View | null, _whenever: () => boolean) {
    return () => {};
  },
};
