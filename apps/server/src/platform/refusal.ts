import { type RefusalCode, type RefusalDetails, refusals } from '@clubmatch/contract/refusals';
import { ORPCError } from '@orpc/server';

/** A "no" that the caller can act on. Throwing it rolls the transaction back. */
export class Refusal extends ORPCError<RefusalCode, RefusalDetails> {
  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(code, { status: refusals[code], message: code.replaceAll('_', ' '), data: details });
  }

  // ORPCError would claim every error of its own kind for its subclasses too.
  static override [Symbol.hasInstance](value: unknown): value is Refusal {
    return Object.prototype.isPrototypeOf.call(Refusal.prototype, value as object);
  }
}

/** For `executeTakeFirstOrThrow`. What belongs to somebody else is not found either. */
export const notFound = () => new Refusal('not_found');

/** For `.catch`: turns the violation of a named constraint into its refusal. */
export const refuseOn =
  (codes: Record<string, RefusalCode>) =>
  (error: unknown): never => {
    const code = error instanceof Error && 'constraint' in error && codes[String(error.constraint)];
    throw code ? new Refusal(code) : error;
  };

/** For `.catch`, where a refusal only means that there is nothing to show. */
export function nothingIfRefused(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}
