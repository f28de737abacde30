import { createContext, use } from 'react';
import { Appearance, Platform, useWindowDimensions, type TextStyle } from 'react-native';
import { createStore, useStore } from '@/client/store';

const ink = '#13211B';
const lime = '#D8F35A';
const green = '#0F4A36';

const light = {
  background: '#F5F5EF',
  card: '#FFFFFF',
  line: '#E1E4DC',
  /** The edge of an input, which needs a contrast of 3 to be found. */
  outline: '#7F8C85',
  text: ink,
  muted: '#56645D',
  primary: green,
  onPrimary: '#FFFFFF',
  accent: lime,
  onAccent: ink,
  brand: green,
  /** Laid thinly over a card, in steps. */
  tint: '#8DBF0F',
  goodFill: '#E2F1E7',
  good: green,
  cautionFill: '#FCEFD2',
  caution: '#6F4700',
  dangerFill: '#FBE4E0',
  danger: '#A3271A',
  scrim: 'rgba(13, 21, 18, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0D1512',
  card: '#17221D',
  line: '#27352E',
  outline: '#66776E',
  text: '#EEF3EE',
  muted: '#9DAEA5',
  primary: lime,
  onPrimary: ink,
  goodFill: '#1C3A2C',
  good: '#A9E5C0',
  cautionFill: '#3C2F12',
  caution: '#F5CF7E',
  dangerFill: '#43201B',
  danger: '#FFB4A8',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const onBrand: Colors = {
  ...light,
  card: green,
  line: '#2F6652',
  text: '#FFFFFF',
  muted: '#BFD8CC',
  primary: lime,
  onPrimary: ink,
  danger: dark.danger,
  dangerFill: dark.dangerFill,
};

/** Fills for avatars and tiers. They carry `onAccent` text in both schemes. */
export const pastels = {
  yellow: '#F8DE8D',
  blue: '#BFDDF5',
  green: '#CDE8B5',
  pink: '#F3C2D0',
  purple: '#DACBF3',
  peach: '#F8C9A6',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { badge: 8, button: 14, card: 18, pill: 999 };

export const touchTarget = 44;

/** A browser shows the system's font until ours has arrived. */
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Figtree_400Regular'),
  semibold: family('Figtree_600SemiBold'),
  extrabold: family('Figtree_800ExtraBold'),
};

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** True inside a dark green card, whose contents take their colours from it. */
export const OnBrand = createContext(false);

// Not useColorScheme, which asks on every render: a browser that is asked during a change never
// sends its event, and the screen keeps the old colours.
const colorScheme = createStore(Appearance.getColorScheme());
Appearance.addChangeListener((next) => colorScheme.set(next.colorScheme));

export function useColors(): Colors {
  const scheme = useStore(colorScheme);
  if (use(OnBrand)) return onBrand;
  return scheme === 'dark' ? dark : light;
}

export const MAX_TEXT_SCALE = 2;
/** For text that never scrolls away, and would otherwise leave no room for the content. */
export const FIXED_TEXT_SCALE = 1.4;

/** How much larger the member has set their text. Room for words is multiplied by it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

/** True on a small phone or with large text, where things stack that otherwise share a line. */
export const useIsNarrow = (than = 350) => useWindowDimensions().width / useTextScale() < than;

/** True at about 200%, of text or of a browser's zoom, where a line has room for words alone. */
export const useIsCramped = () => useIsNarrow(260);

/** True on a laptop or tablet, where tabs become a rail and admin lists become tables. */
export const useIsWide = () => useWindowDimensions().width >= 840;
