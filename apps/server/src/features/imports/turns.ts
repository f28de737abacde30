/** Reading a file or a feed is costly and is done one at a time, so nobody may claim it all. */
import { MINUTE } from '@clubmatch/domain/dates';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';

/** Each change in a preview sends the file again, and each court that is mapped syncs again. */
export const TURNS = { uploads: 200, syncs: 40, per: 10 * MINUTE, waitingPerClub: 3, waiting: 12 };

const throttles = {
  upload: defineThrottle('upload', { tries: TURNS.uploads, per: TURNS.per }),
  sync: defineThrottle('feed sync', { tries: TURNS.syncs, per: TURNS.per }),
};

/** The club of each request that holds a file in this process's memory. */
const waiting: string[] = [];

export async function takeTurn<T>(
  { services, clubId }: { services: Services; clubId: string },
  kind: keyof typeof throttles,
  work: () => Promise<T>,
): Promise<T> {
  const own = waiting.filter((id) => id === clubId);
  if (waiting.length >= TURNS.waiting || own.length >= TURNS.waitingPerClub)
    throw new Refusal('reader_busy');
  waiting.push(clubId);
  try {
    await throttles[kind].take(services, clubId);
    return await work();
  } finally {
    waiting.splice(waiting.indexOf(clubId), 1);
  }
}
