import { fingerprint } from '@clubmatch/contract/outline';
import { mutate } from 'swr';
import { storage } from '@/platform/storage';
import { lastUpdated } from './connection';
import { accessOf, type Route } from './routes';
import { usableReply } from './usable-reply';

const KEY = 'cache';

/** Well inside the 2 MB that Android reads from one row, and a browser's 5 MB in all. */
const MAX_CHARACTERS = 800_000;
const MAX_ENTRIES = 150;

export type QueryKey = readonly [
  member: string | null,
  route: Route,
  input: unknown,
  paged: boolean,
];

/** The replies of a query: one, or one for each page. */
type Entry = [key: QueryKey, replies: unknown[]];
type Saved = { member: string; at: number | null; madeUnder?: string; entries: Entry[] };

let owner: string | null = null;
/** The most recently used comes last. */
const entries = new Map<string, Entry>();
let saving: ReturnType<typeof setTimeout> | undefined;

export const recall = (key: QueryKey) => entries.get(JSON.stringify(key))?.[1];

/** Keeps what the server answered, or with `undefined` drops it. */
export function remember(key: QueryKey, replies: unknown[] | undefined) {
  if (owner === null || key[0] !== owner) return;
  const id = JSON.stringify(key);
  entries.delete(id);
  if (replies) entries.set(id, [key, replies]);
  for (const oldest of [...entries.keys()].slice(0, -MAX_ENTRIES)) entries.delete(oldest);
  saving ??= setTimeout(save, 0);
}

function save() {
  saving = undefined;
  let room = MAX_CHARACTERS;
  const kept = [...entries.values()]
    // The member list and its claim codes have no business staying behind on a laptop.
    .filter(([key]) => accessOf(key[1]) === 'member')
    .map(([key, replies]): Entry => [key, replies.slice(0, 2)])
    .reverse()
    .filter((entry) => (room -= JSON.stringify(entry).length) >= 0)
    .reverse();
  // With a full disk the app works on, and has less to show offline.
  storage
    .set(KEY, { member: owner, at: lastUpdated.get(), madeUnder: fingerprint, entries: kept })
    .catch(() => {});
}

/** Loads what this member saw before. What another member left is never read. */
export async function restoreSaved(member: string) {
  const saved = await storage.get<Saved>(KEY);
  entries.clear();
  owner = member;
  if (saved?.member !== member) return;
  lastUpdated.set(saved.at);
  for (const [key, replies] of saved.entries) {
    // An older version of the app may have saved them in another shape.
    const checks = replies.map((reply) => usableReply(key[1], reply, saved.madeUnder));
    const usable = await Promise.all(checks).catch(() => null);
    if (usable) entries.set(JSON.stringify(key), [key, usable]);
  }
}

export async function forgetSaved() {
  clearTimeout(saving);
  saving = undefined;
  owner = null;
  entries.clear();
  lastUpdated.set(null);
  const ofAMember = (key: unknown) => Array.isArray(key) && key[0] !== null;
  await Promise.all([storage.remove(KEY), mutate(ofAMember, undefined, { revalidate: false })]);
}
