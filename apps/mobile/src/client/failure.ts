import { refusals } from '@clubmatch/contract/outline';
import type { RefusalCode, RefusalDetails } from '@clubmatch/contract/refusals';
import { ORPCError } from '@orpc/client';

/** No answer came. A write may have happened all the same. */
export class Unreachable extends Error {}

export const isUnreachable = (error: unknown) => error instanceof Unreachable;

/** The answer came from another version of the server, in a shape that this app cannot use. */
export class OtherVersion extends Error {}

export type Refusal = RefusalDetails & { code: RefusalCode };

/** The server's reason for saying no, if that is what the error is. */
export function refusalOf(error: unknown): Refusal | undefined {
  if (!(error instanceof ORPCError)) return undefined;
  const { code, data } = error as ORPCError<string, RefusalDetails | undefined>;
  return code in refusals ? { ...data, code: code as RefusalCode } : undefined;
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]) {
  const refusal = refusalOf(error);
  return refusal !== undefined && codes.includes(refusal.code);
}

/** The error that the server's refusal arrives as. */
export function refusalError({ code, ...data }: Refusal) {
  return new ORPCError(code, { status: refusals[code], data });
}

/** True when the same request would get the same no. */
export function isFinal(error: unknown) {
  return (
    refusalOf(error) !== undefined &&
    !isRefusal(error, 'server_error', 'disk_full', 'too_many_tries', 'app_too_old')
  );
}
