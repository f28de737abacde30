import './plural-rules';
import { languages, type Language } from '@clubmatch/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { unshownFailures } from '@/client/action';
import { Unreachable } from '@/client/failure';
import { createStore, useStore } from '@/client/store';
import { deviceLanguages } from '@/platform/languages';
import { page } from '@/platform/page';
import { storage } from '@/platform/storage';
import { addOtherWords, bundledWords } from './resources';

const KEY = 'language';

const asLanguage = (code: string | null) => languages.find((language) => language === code);

export const i18n = createInstance();

const current = createStore<Language>(deviceLanguages().map(asLanguage).find(Boolean) ?? 'en');

i18n.on('languageChanged', (code) => {
  current.set(asLanguage(code) ?? 'en');
  page.setLanguage(code);
});

void i18n.use(initReactI18next).init({
  lng: current.get(),
  resources: { en: { translation: bundledWords.en }, nl: { translation: bundledWords.nl } },
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});

export const useLanguage = () => useStore(current);

/** Resolves when every word of the current language is there. */
export const loadWords = () => addOtherWords(i18n, current.get());

export async function setLanguage(language: Language) {
  const spoken = addOtherWords(i18n, language).then(
    () => i18n.changeLanguage(language),
    (cause: unknown) => unshownFailures.emit(new Unreachable('No words', { cause })),
  );
  await Promise.all([spoken, storage.set(KEY, language)]);
}

/** `scripts/first-paint.js` makes the same choice, for the splash. */
export async function restoreLanguage() {
  const chosen = asLanguage(await storage.get<string>(KEY));
  if (chosen) await i18n.changeLanguage(chosen);
}
