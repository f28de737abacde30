import './plural-rules';
import { languages, type Language } from '@clubmatch/domain/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { unshownFailures } from '@/client/action';
import { Unreachable } from '@/client/failure';
import { page } from '@/platform/page';
import { storage } from '@/platform/storage';
import { loadWords, resources } from './resources';

const KEY = 'language';

const asLanguage = (code: string | null) => languages.find((language) => language === code);

export const i18n = createInstance();

i18n.on('languageChanged', (code) => page.setLanguage(code));

void i18n.use(initReactI18next).init({
  lng: getLocales().flatMap(({ languageCode }) => asLanguage(languageCode) ?? [])[0] ?? 'en',
  resources,
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});

export const useLanguage = (): Language => asLanguage(useTranslation().i18n.language) ?? 'en';

async function speak(language: Language) {
  if (!i18n.hasResourceBundle(language, 'translation'))
    i18n.addResourceBundle(language, 'translation', await loadWords(language));
  await i18n.changeLanguage(language);
}

export async function setLanguage(language: Language) {
  // A browser may have to fetch the words first.
  const spoken = speak(language).catch((cause: unknown) =>
    unshownFailures.emit(new Unreachable('No words', { cause })),
  );
  await Promise.all([spoken, storage.set(KEY, language)]);
}

/** Resolves when there are words to show. `scripts/first-paint.js` makes the same choice. */
export async function restoreLanguage() {
  const chosen = await storage.get<string>(KEY).catch(() => null);
  await speak(asLanguage(chosen ?? i18n.language) ?? 'en');
}
