import { fingerprint } from '@clubmatch/contract/outline';
import { mutate } from 'swr';
import { storage } from '@/platform/storage';
import { accessOf, type Route } from './routes';
import { usableReply } from './usable-reply';

const KEY = 'cache';

/** Well inside the 2 MB that Android reads from one row, and a browser's 5 MB in all. */
const MAX_CHARACTERS = 800_000;
const MAX_ENTRIES = 250;

export type QueryKey = readonly [
  member: string | null,
  route: Route,
  input: unknown,
  paged: boolean,
];

/** The replies of a query: one, or one for each page. `at` is when they were asked for. */
type Entry = [key: QueryKey, replies: unknown[], at?: number];
type Saved = { member: string; madeUnder?: string; entries: Entry[] };

let owner: string | null = null;
/** The most recently used comes last. */
const entries = new Map<string, Entry>();
let saving: ReturnType<typeof setTimeout> | undefined;

/** The same for the same question, in whatever order its fields are written. */
export const idOf = ([member, route, input, paged]: QueryKey) =>
  JSON.stringify([
    member,
    route,
    input && Object.fromEntries(Object.entries(input).sort(([a], [b]) => (a < b ? -1 : 1))),
    paged,
  ]);

export const recall = (key: QueryKey) => entries.get(idOf(key))?.[1];

/** In milliseconds since the epoch. */
export const savedAt = (key: QueryKey) => entries.get(idOf(key))?.[2];

/** Keeps what the server answered, or with `undefined` drops it. */
export function remember(key: QueryKey, replies: unknown[] | undefined, at = Date.now()) {
  if (owner === null || key[0] !== owner) return;
  const id = idOf(key);
  entries.delete(id);
  if (replies) entries.set(id, [key, replies, at]);
  for (const oldest of [...entries.keys()].slice(0, -MAX_ENTRIES)) entries.delete(oldest);
  saving ??= setTimeout(save, 0);
}

function save() {
  saving = undefined;
  let room = MAX_CHARACTERS;
  const kept = [...entries.values()]
    // The member list and its claim codes have no business staying behind on a laptop.
    .filter(([key]) => accessOf(key[1]) === 'member')
    .map(([key, replies, at]): Entry => [key, replies.slice(0, 2), at])
    .reverse()
    .filter((entry) => (room -= JSON.stringify(entry).length) >= 0)
    .reverse();
  // With a full disk the app works on, and has less to show offline.
  storage.set(KEY, { member: owner, madeUnder: fingerprint, entries: kept }).catch(() => {});
}

/** Loads what this member saw before. What another member left is never read. */
export async function restoreSaved(member: string) {
  const saved = await storage.get<Saved>(KEY);
  entries.clear();
  owner = member;
  if (saved?.member !== member) return;
  for (const [key, replies, at] of saved.entries) {
    // An older version of the app may have saved them in another shape.
    const checks = replies.map((reply) => usableReply(key[1], reply, saved.madeUnder));
    const usable = await Promise.all(checks).catch(() => null);
    if (usable) entries.set(idOf(key), [key, usable, at ?? undefined]);
  }
}

export async function forgetSaved() {
  clearTimeout(saving);
  saving = undefined;
  owner = null;
  entries.clear();
  const ofAMember = (key: unknown) => Array.isArray(key) && key[0] !== null;
  await Promise.all([storage.remove(KEY), mutate(ofAMember, undefined, { revalidate: false })]);
}
