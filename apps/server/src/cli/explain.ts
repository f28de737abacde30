import { Refusal } from '../platform/refusal';

/** What went wrong, for somebody at a terminal. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) {
    const { fields = {}, values = {} } = error.data;
    const details = [
      ...Object.entries(fields).map(([field, { code }]) => `${field}: ${code}`),
      ...Object.entries(values).map(([name, value]) => `${name}: ${value}`),
    ];
    const sentence = [`Refused: ${error.message}`, ...details].join('; ');
    return `${sentence.replaceAll('_', ' ')}.`;
  }
  // A host name with several addresses fails once for each, under an empty message.
  if (error instanceof AggregateError && !error.message) return explain(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
