import { createStore } from '@/client/store';

/** The second part of the web app, once it has arrived. */
export const rest = createStore<typeof import('./rest') | null>(null);

export async function loadRest() {
  const loaded = await import('./rest');
  rest.set(loaded);
  return loaded;
}
