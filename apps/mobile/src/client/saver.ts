/** Loads, while there is signal, what a member will want to read without it: one request at a time. */
import type { Change } from '@clubmatch/contract/changes';
import type { ServerFrame } from '@clubmatch/contract/live';
import { isStale } from '@clubmatch/contract/staleness';
import { idOf, recall, remember, savedAt, type QueryKey } from './cache';
import { online } from './connection';
import { isUnreachable } from './failure';
import { inForeground } from './live';
import { fetchReplies } from './query';
import type { Input, Output, Route } from './routes';

/** What is on screen goes first. */
const HEAD_START_MS = 2000;
const PAUSE_MS = 200;
const MAX_AGE_MS = 60 * 60_000;
const LOOK_AGAIN_MS = 15 * 60_000;

type Options<Reply> = {
  /** As `usePagedQuery` reads it. */
  paged?: boolean;
  /** Loaded again after news for the member alone. Anything else is loaded again after an hour. */
  own?: boolean;
  /** Says that the saved reply is known to lack something. */
  isBehind?: (saved: Reply) => boolean;
  /** What a member can open from this reply. */
  leadsTo?: (reply: Reply) => Wanted[];
};

export type Wanted = Options<never> & { route: Route; input: unknown; reply?: unknown };

/** A reply to save. The input must be the one with which its screen asks. */
export const load = <R extends Route>(
  route: R,
  input: Input<R>,
  options?: Options<Output<R>>,
): Wanted => ({ route, input, ...options });

/** A reply that is part of the one that leads to it, and so costs no request. */
export const copy = <R extends Route>(route: R, input: Input<R>, reply: Output<R>): Wanted => ({
  route,
  input,
  reply,
});

export function createSaver(member: string, wanted: () => Wanted[]) {
  let news: { at: number; changes: Change[] }[] = [];
  /** When a request last failed, so that it is not repeated in every pass. */
  const failedAt = new Map<string, number>();
  let clubSpreadMs = 0;
  let next: { at: number; timer: ReturnType<typeof setTimeout> } | undefined;
  let passes = Promise.resolve();
  let isStopped = false;

  function isDue({ route, input, own, isBehind }: Wanted, key: QueryKey) {
    const reply = recall(key)?.[0];
    const failed = failedAt.get(idOf(key)) ?? 0;
    const at = Math.max(savedAt(key) ?? 0, failed);
    if (Date.now() - at > MAX_AGE_MS && (inForeground.get() || reply === undefined)) return true;
    if (reply !== undefined && isBehind?.(reply as never)) return true;
    const missed = news.filter((item) => item.at >= at).flatMap(({ changes }) => changes);
    return Boolean(own) && isStale({ route, input, reply }, missed);
  }

  async function refresh(key: QueryKey) {
    if (isStopped || !online.get()) return;
    await fetchReplies(key, 'background').catch((error: unknown) => {
      if (!isUnreachable(error)) failedAt.set(idOf(key), Date.now());
    });
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  }

  async function save(list: Wanted[], done: Set<string>, listedAt = 0) {
    for (const one of list) {
      const key: QueryKey = [member, one.route, one.input, Boolean(one.paged)];
      if (done.has(idOf(key))) continue;
      done.add(idOf(key));
      if (one.reply === undefined) {
        if (isDue(one, key)) await refresh(key);
      } else if ((savedAt(key) ?? 0) < listedAt) remember(key, [one.reply], listedAt);
      const reply = recall(key)?.[0];
      if (reply !== undefined && one.leadsTo)
        await save(one.leadsTo(reply as never), done, savedAt(key));
    }
  }

  async function pass() {
    const heard = news.length;
    await save(wanted(), new Set());
    news = news.slice(heard);
  }

  function passWithin(delay: number) {
    const at = Date.now() + delay;
    if (isStopped || (next && next.at <= at)) return;
    clearTimeout(next?.timer);
    const begin = () => {
      next = undefined;
      passes = passes.then(pass, pass);
      passWithin(LOOK_AGAIN_MS);
    };
    next = { at, timer: setTimeout(begin, delay) };
  }

  function note(changes: Change[], spreadMs = 0) {
    news.push({ at: Date.now(), changes });
    passWithin(HEAD_START_MS + Math.random() * spreadMs);
  }

  /** For when news may have been missed. After an outage all apps do this, so they spread out. */
  const catchUp = () => note([{ thing: 'everything' }], clubSpreadMs);

  return {
    catchUp,
    /** Without signal, what needs no request can still be saved. */
    saveWhatIsKnown: () => passWithin(0),
    /** News for the whole club is left alone: every app would answer it at once. */
    hear(frame: ServerFrame) {
      if (frame.type !== 'ready' && frame.type !== 'changed') return;
      clubSpreadMs = Math.max(clubSpreadMs, frame.withinMs);
      if (frame.type === 'ready') catchUp();
      else if (frame.withinMs === 0) note(frame.changes);
    },
    stop() {
      isStopped = true;
      clearTimeout(next?.timer);
    },
  };
}
