/** Unfinished messages, by member and thread. They are saved, so they outlast closing the app. */
import { beforeSignOut } from '@/client/sign-in';
import { createStore, useStore } from '@/client/store';
import { storage } from '@/platform/storage';

const KEY = 'drafts';

type Drafts = Record<string, string | undefined>;
const drafts = createStore<Drafts>({});

export async function restoreDrafts() {
  drafts.set({ ...(await storage.get<Drafts>(KEY)), ...drafts.get() });
}

beforeSignOut(() => {
  drafts.set({});
  return storage.remove(KEY);
});

export const readDraft = (key: string) => drafts.get()[key] ?? '';

export const useDraft = (key: string) => useStore(drafts)[key] ?? '';

export function writeDraft(key: string, text: string) {
  drafts.set({ ...drafts.get(), [key]: text || undefined });
  // With a full disk the draft still lasts as long as the app runs.
  storage.set(KEY, drafts.get()).catch(() => {});
}
