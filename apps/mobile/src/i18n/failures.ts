import type { FieldProblem } from '@clubmatch/contract/problems';
import { isUnreachable, OtherVersion, refusalOf, type Refusal } from '@/client/failure';
import { i18n } from './language';

// words.ts proves that every code has words. Typed keys would read `_many` as a plural.
const translate = (key: string, options: object) => i18n.t(key, { defaultValue: key, ...options });

export const describeProblem = ({ code, limit }: FieldProblem): string =>
  translate(`problems.${code}`, { limit });

/** A refusal whose values hold a `reason` can have a wording for each: `code_reason`. */
export const describeRefusal = ({ code, values }: Refusal): string =>
  translate(`refusals.${code}`, { replace: values, context: values?.reason });

/** Words for anything that a request can throw. */
export function describeFailure(error: unknown): string {
  if (isUnreachable(error)) return i18n.t('offline.unreachable');
  if (error instanceof OtherVersion) return i18n.t('app.otherVersion');
  return describeRefusal(refusalOf(error) ?? { code: 'server_error' });
}
