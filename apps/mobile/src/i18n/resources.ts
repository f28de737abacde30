import type { Language } from '@clubmatch/domain/languages';
import type { i18n } from 'i18next';
import { words } from './words';

/** The words that come with the app's code. A phone has them all. */
export const bundledWords: Record<Language, object> = words;

export const addOtherWords = (_to: i18n, _language: Language) => Promise.resolve();
