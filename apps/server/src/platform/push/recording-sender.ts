import { perServer } from '../services';
import type { Push, PushSender } from './push-sender';

const KEPT = 1_000;

/** Sends nothing, and keeps the latest pushes. For tests and the demo. */
export const recordingSender = perServer(() => {
  const recorded: Push[] = [];
  const sender: PushSender = {
    send(pushes) {
      recorded.push(...pushes);
      recorded.splice(0, recorded.length - KEPT);
      return Promise.resolve(pushes.map(() => ({ status: 'accepted' })));
    },
    receipts: () => Promise.resolve(new Map()),
  };
  return { ...sender, recorded };
});
