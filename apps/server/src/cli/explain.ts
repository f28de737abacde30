/** What went wrong, in sentences for somebody at a terminal. */
import { type FieldProblem, fieldProblems } from '@clubmatch/contract/problems';
import type { RefusalCode, RefusalDetails } from '@clubmatch/contract/refusals';
import { DEFAULT_ZONE } from '@clubmatch/domain/zone';
import { type } from 'arktype';
import { Refusal } from '../platform/refusal';

type Values = NonNullable<RefusalDetails['values']>;

/** The refusals that a command can meet. */
const REFUSALS: Partial<Record<RefusalCode, (values: Values) => string>> = {
  unknown_time_zone: ({ zone }) =>
    `The time zone "${zone}" is unknown. Use a name such as ${DEFAULT_ZONE}.`,
  court_name_taken: () => 'The club already has a court with that name. No court was added.',
  closes_before_opening: () => 'A court must close later than it opens.',
  too_many_courts: () => 'The club cannot have that many courts. No court was added.',
  import_covers_nothing: () => 'Nothing was imported: the file covers no court on those dates.',
  import_not_undoable: () => 'That import can no longer be undone, since another has followed it.',
  last_admin: () => 'That would leave the club without an admin. Appoint another one first.',
  disk_full: () => 'The disk is nearly full, so nothing was saved. Make room and try again.',
};

export function explain(error: unknown): string {
  if (error instanceof Refusal) {
    const { values = {}, fields = {} } = error.data;
    const faults = Object.entries(fields).map(
      ([field, problem]) => `The ${field} ${faultOf(problem, 'valid')}.`,
    );
    if (faults.length > 0) return faults.join('\n');
    return REFUSALS[error.code]?.(values) ?? `The server refused this (${error.message}).`;
  }
  // A host name with several addresses fails once for each, under an empty message.
  if (error instanceof AggregateError && !error.message) return explain(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

function faultOf({ code, limit }: FieldProblem, expected: string): string {
  if (code === 'required') return 'must not be empty';
  if (code === 'too_long') return `must be at most ${limit} characters`;
  if (code === 'email') return 'must be an e-mail address';
  return code === 'federation_no' ? 'must be 8 digits' : `must be ${expected}`;
}

/**
 * Checks what the operator typed against a schema of the contract. `names` says what the command
 * calls each field, or the value as a whole.
 */
export function checkInput<Output>(
  schema: (input: unknown) => Output,
  input: string | Record<string, unknown>,
  names: string | Record<string, string>,
) {
  const result = schema(input);
  if (!(result instanceof type.errors)) return result as Exclude<Output, type.errors>;
  const sentences = Object.entries(fieldProblems(result)).map(([field, problem]) => {
    const name = typeof names === 'string' ? names : (names[field] ?? field);
    const typed = String(typeof input === 'string' ? input : input[field]);
    const isWorthQuoting = !['required', 'too_long'].includes(problem.code);
    const fault = faultOf(problem, result.byPath[field]?.expected ?? 'valid');
    return `${name} ${fault}${isWorthQuoting ? `, and "${typed}" is not` : ''}.`;
  });
  throw new Error(sentences.join('\n'));
}

export const NO_PUBLIC_URL =
  'PUBLIC_URL is not set, so links work on this computer only and admins get no invitation. ' +
  'Set it to the address that members use, such as https://play.example.org.';
