/** The tokens of LOOK.md that mails and server-made pages use. */
export const colours = {
  light: {
    background: '#F5F5EF',
    card: '#FFFFFF',
    line: '#E1E4DC',
    text: '#13211B',
    muted: '#56645D',
    primary: '#0F4A36',
    onPrimary: '#FFFFFF',
    goodFill: '#E2F1E7',
    good: '#0F4A36',
    cautionFill: '#FCEFD2',
    caution: '#6F4700',
  },
  dark: {
    background: '#0D1512',
    card: '#17221D',
    line: '#27352E',
    text: '#EEF3EE',
    muted: '#9DAEA5',
    primary: '#D8F35A',
    onPrimary: '#13211B',
    goodFill: '#1C3A2C',
    good: '#A9E5C0',
    cautionFill: '#3C2F12',
    caution: '#F5CF7E',
  },
};

export const BRAND = '#0F4A36';
export const ACCENT = '#D8F35A';

/** No font is fetched: it would outweigh the page, and tell the server that a mail was opened. */
export const FONT = 'Figtree,system-ui,-apple-system,Segoe UI,Roboto,Arial,sans-serif';
