import { fieldProblems } from '@clubmatch/contract/problems';
import { ORPCError, ValidationError } from '@orpc/server';
import type { ArkError } from 'arktype';
import type { FastifyBaseLogger } from 'fastify';
import { isOutOfRoom } from '../database/failures';
import { Refusal } from '../refusal';

/** Whatever went wrong, the client gets one of the contract's codes, and never its own input. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutOfRoom(error)) return new Refusal('disk_full');

  if (error instanceof ORPCError && error.code === 'BAD_REQUEST') {
    const issues = error.cause instanceof ValidationError ? error.cause.issues : [];
    return new Refusal('invalid_input', { fields: fieldProblems(issues as ArkError[]) });
  }

  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status < 500) return new Refusal('invalid_input');

  // A failed check of our own output carries that output, which stays out of the log.
  const faults =
    error instanceof Error && error.cause instanceof ValidationError && error.cause.issues;
  const details = faults ? { output: fieldProblems(faults as ArkError[]) } : { err: error };
  log.error(details, 'request failed');
  return new Refusal('server_error');
}
