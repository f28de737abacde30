import { gather } from './gather';
import type * as Phone from './resources';

export const resources: typeof Phone.resources = {};

const files = { en: () => import('./languages/en'), nl: () => import('./languages/nl') };

export const loadWords: typeof Phone.loadWords = async (language) =>
  gather(await files[language]());
