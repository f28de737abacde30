import type { FieldProblem } from '@clubmatch/contract/problems';
import type { RefusalCode } from '@clubmatch/contract/refusals';
import type {} from 'i18next';
import type * as English from './languages/en';

type Locale = typeof English;
type CodesOf<Words> = Words extends { refusals: infer Wording } ? keyof Wording : never;
type WordedCode = CodesOf<Locale['own'] | Locale['features'][keyof Locale['features']]>;

/** A code that no locale file has words for is a type error in `gather`. */
type Complete = {
  refusals: Record<RefusalCode, string>;
  problems: Record<FieldProblem['code'], string>;
};

/** Gathers the refusals of all features under one key, since a code does not name its feature. */
export function gather({ own, features }: Locale) {
  const wording = [own, ...Object.values(features)].flatMap((words): [string, string][] =>
    'refusals' in words ? Object.entries(words.refusals) : [],
  );
  const refusals = Object.fromEntries(wording) as Record<WordedCode, string>;
  const words = { ...own, ...features, refusals };
  return words satisfies Complete;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof gather> };
  }
}
