import type { Language } from '@clubmatch/domain/languages';
import type { Resource } from 'i18next';
import { words } from './words';

/** The languages that come with the app's code. */
export const resources: Resource = { en: { translation: words.en }, nl: { translation: words.nl } };

export const loadWords = (language: Language) => Promise.resolve(words[language]);
