import { firstWords } from './first-words';
import { gather } from './gather';
import type * as Phone from './resources';

export const bundledWords: typeof Phone.bundledWords = firstWords;

const files = { en: () => import('./languages/en'), nl: () => import('./languages/nl') };

export const addOtherWords: typeof Phone.addOtherWords = async (to, language) => {
  to.addResourceBundle(language, 'translation', gather(await files[language]()));
};
