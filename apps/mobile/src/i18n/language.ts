import './plural-rules';
import { languages, type Language } from '@clubmatch/domain/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { page } from '@/platform/page';
import { storage } from '@/platform/storage';
import { words } from './words';

const KEY = 'language';

const asLanguage = (code: string | null) => languages.find((language) => language === code);

export const i18n = createInstance();

i18n.on('languageChanged', (code) => page.setLanguage(code));

void i18n.use(initReactI18next).init({
  lng: getLocales().flatMap(({ languageCode }) => asLanguage(languageCode) ?? [])[0] ?? 'en',
  resources: { en: { translation: words.en }, nl: { translation: words.nl } },
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});

export const useLanguage = (): Language => asLanguage(useTranslation().i18n.language) ?? 'en';

export async function setLanguage(language: Language) {
  await Promise.all([i18n.changeLanguage(language), storage.set(KEY, language)]);
}

export async function restoreLanguage() {
  const chosen = asLanguage(await storage.get<string>(KEY));
  if (chosen) await i18n.changeLanguage(chosen);
}
