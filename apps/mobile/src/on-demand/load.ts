import { createStore } from '@/client/store';
import { loadWords } from '@/i18n/language';

/** The second part of the web app, once it has arrived with its words. */
export const rest = createStore<typeof import('./rest') | null>(null);

export async function loadRest() {
  const [loaded] = await Promise.all([import('./rest'), loadWords()]);
  rest.set(loaded);
}
