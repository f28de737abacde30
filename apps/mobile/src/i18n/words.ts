import type { FieldProblem } from '@clubmatch/contract/problems';
import type { RefusalCode } from '@clubmatch/contract/refusals';
import type {} from 'i18next';
import { en } from './locales/en';
import * as featuresEn from './locales/features.en';
import * as featuresNl from './locales/features.nl';
import { nl } from './locales/nl';

type Features = typeof featuresEn;
type CodesOf<Words> = Words extends { refusals: infer Wording } ? keyof Wording : never;
type WordedCode = CodesOf<typeof en | Features[keyof Features]>;

/** Gathers the refusals of all features under one key, since a code does not name its feature. */
function gather(own: typeof en, features: Features) {
  const wording = [own, ...Object.values(features)].flatMap((words): [string, string][] =>
    'refusals' in words ? Object.entries(words.refusals) : [],
  );
  const refusals = Object.fromEntries(wording) as Record<WordedCode, string>;
  return { ...own, ...features, refusals };
}

/** A code that no locale file has words for is a type error here. */
export const words = { en: gather(en, featuresEn), nl: gather(nl, featuresNl) } satisfies Record<
  string,
  { refusals: Record<RefusalCode, string>; problems: Record<FieldProblem['code'], string> }
>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof gather> };
  }
}
