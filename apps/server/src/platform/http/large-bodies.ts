import { setTimeout as wait } from 'node:timers/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A photo that the app has cropped is smaller than this. */
const LARGE_BYTES = 512 * 1024;
/** So that somebody on a slow line holds up nobody for long. */
const LONGEST_TURN_MS = 5_000;

/**
 * A hook that lets large bodies in one at a time. Reading one takes several times its size in
 * memory, and until its turn it waits in the network.
 */
export function largeBodiesInTurn(longestTurnMs = LONGEST_TURN_MS) {
  let latest: Promise<unknown> = Promise.resolve();
  return async ({ headers }: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const bytes = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
    if (bytes < LARGE_BYTES) return;
    const answered = new Promise((resolve) => reply.raw.once('close', resolve));
    const turn = latest;
    latest = turn.then(() =>
      Promise.race([answered, wait(longestTurnMs, undefined, { ref: false })]),
    );
    await turn;
  };
}
