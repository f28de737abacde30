import { versions } from '@/platform/versions';
import { createStore } from './store';

/** The member chooses when to switch, since a reload would take what they are typing with it. */
export const newerVersionReady = createStore(false);

export async function lookForNewerVersion() {
  if (await versions.hasNewer().catch(() => false)) newerVersionReady.set(true);
}
