import { HOUR } from '@clubmatch/domain/dates';
import { createStore } from '@/client/store';
import { storage } from '@/platform/storage';

const KEY = 'wantedLink';

/** The link that somebody followed before they had signed in. */
export const wantedLink = createStore<string | null>(null);

/** It is saved too, since the link in a sign-in mail opens the app afresh. */
export function rememberLink(href: string | null): void {
  wantedLink.set(href);
  void (href ? storage.set(KEY, { href, at: Date.now() }) : storage.remove(KEY));
}

export async function restoreLink(): Promise<void> {
  const saved = await storage.get<{ href: string; at: number }>(KEY);
  if (saved && saved.at > Date.now() - HOUR) wantedLink.set(saved.href);
}
