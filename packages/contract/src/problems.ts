import type { ArkError } from 'arktype';

/** Why a field was not accepted. The app translates the code and shows it beside the field. */
export interface FieldProblem {
  code:
    | 'required'
    | 'too_short'
    | 'too_long'
    | 'too_few'
    | 'too_many'
    | 'too_small'
    | 'too_large'
    | 'email'
    | 'federation_no'
    | 'web_address'
    | 'unreadable_name'
    | 'reserved_name'
    | 'invalid';
  limit?: number;
}

declare global {
  interface ArkEnv {
    /** A schema can name its own problem: `.configure({ problem: 'email' })`. */
    meta(): { problem?: FieldProblem['code'] };
  }
}

function problemOf(error: ArkError): FieldProblem {
  const { data, meta } = error;
  const isList = Array.isArray(data);
  if (data === undefined || data === '' || error.code === 'required') return { code: 'required' };
  if (meta?.problem) return { code: meta.problem };
  if (error.hasCode('intersection') && error.errors[0]) return problemOf(error.errors[0]);
  if (error.hasCode('minLength'))
    return { code: isList ? 'too_few' : 'too_short', limit: error.rule };
  if (error.hasCode('maxLength'))
    return { code: isList ? 'too_many' : 'too_long', limit: error.rule };
  if (error.hasCode('min')) return { code: 'too_small', limit: error.rule };
  if (error.hasCode('max')) return { code: 'too_large', limit: error.rule };
  return { code: 'invalid' };
}

/** Problems by dotted path, for a form and for the server alike. They never echo the input. */
export function fieldProblems(errors: readonly ArkError[]): Record<string, FieldProblem> {
  return Object.fromEntries([...errors].map((error) => [error.path.join('.'), problemOf(error)]));
}
