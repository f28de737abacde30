import type { Storage } from '../platform/storage';
import { backoff } from './backoff';
import { isFinal, isRefusal, isUnreachable, refusalOf, type Refusal } from './failure';
import type { Route } from './routes';
import { createSignal, createStore } from './store';

export type Queued = {
  /** The client-made id in the input, by which the server knows a repeat. */
  id: string;
  route: Route;
  input: unknown;
  queuedAt: number;
  /** Set once the server has said no. The entry then waits for the member, and holds up nothing. */
  refusal?: Refusal;
};

type Outcome =
  | { kind: 'sent'; entry: Queued; output: unknown }
  | { kind: 'refused'; entry: Queued; error: unknown }
  | { kind: 'delayed' };

export const OUTBOX_PREFIX = 'outbox:';

/** A write that keeps crashing the server is handed back rather than left to block the rest. */
const MAX_SERVER_ERRORS = 8;

/**
 * Sends a member's writes one at a time, in order, until each is answered. Every entry has a
 * storage key of its own, so two tabs never overwrite each other. Both may send an entry, which
 * is harmless: neither starts on the next before this one is answered.
 */
export function createOutbox(storage: Storage, send: (entry: Queued) => Promise<unknown>) {
  const entries = createStore<readonly Queued[]>([]);
  const outcomes = createSignal<Outcome>();
  let prefix: string | null = null;
  let sending = false;
  let failures = 0;
  let serverErrors = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let lastChange: Promise<unknown> = Promise.resolve();

  /** Changes take turns, so that a reload never overtakes a write. */
  function inTurn<Result>(change: () => Promise<Result>) {
    const result = lastChange.then(change);
    lastChange = result.catch(() => {});
    return result;
  }

  const inOrder = (list: Queued[]) =>
    list.sort((a, b) => a.queuedAt - b.queuedAt || (a.id < b.id ? -1 : 1));
  const without = (id: string) => entries.get().filter((entry) => entry.id !== id);

  async function put(entry: Queued) {
    if (prefix === null) throw new Error('The outbox needs a signed-in member');
    await storage.set(prefix + entry.id, entry);
    entries.set(inOrder([...without(entry.id), entry]));
  }

  const discard = (id: string) =>
    inTurn(async () => {
      await storage.remove(`${prefix}${id}`);
      entries.set(without(id));
    });

  /** False when sending has to wait. */
  async function deliver(entry: Queued) {
    const member = prefix;
    try {
      const output = await send(entry);
      if (prefix !== member) return true;
      outcomes.emit({ kind: 'sent', entry, output });
      await discard(entry.id);
    } catch (error) {
      if (prefix !== member) return true;
      const passing =
        isUnreachable(error) || isRefusal(error, 'too_many_tries', 'signed_out', 'app_too_old');
      if (passing || (!isFinal(error) && ++serverErrors < MAX_SERVER_ERRORS)) return false;
      const refused = { ...entry, refusal: refusalOf(error) ?? { code: 'server_error' as const } };
      await inTurn(() => put(refused));
      outcomes.emit({ kind: 'refused', entry: refused, error });
    }
    failures = serverErrors = 0;
    return true;
  }

  async function flush() {
    if (sending) return;
    sending = true;
    clearTimeout(retryTimer);
    const next = () => entries.get().find((entry) => !entry.refusal);
    for (let entry = next(); entry; entry = next()) {
      if (await deliver(entry).catch(() => false)) continue;
      retryTimer = setTimeout(() => void flush(), backoff(failures++));
      outcomes.emit({ kind: 'delayed' });
      break;
    }
    sending = false;
  }

  /** Reads this member's entries from storage and starts sending; `null` stops. */
  async function open(member: string | null) {
    const wanted = member && `${OUTBOX_PREFIX}${member}:`;
    if (wanted !== prefix) entries.set([]);
    prefix = wanted;
    await inTurn(async () => {
      const keys = wanted ? await storage.keys(wanted) : [];
      const stored = await Promise.all(keys.map((key) => storage.get<Queued>(key)));
      if (wanted === prefix) entries.set(inOrder(stored.filter((entry) => entry !== null)));
    });
    void flush();
  }

  /** Resolves once the entry is safe in storage. A refused entry that is added again is retried. */
  async function add(entry: Omit<Queued, 'queuedAt'>) {
    await inTurn(() => {
      const queuedAt = Math.max(Date.now(), (entries.get().at(-1)?.queuedAt ?? 0) + 1);
      return put({ ...entry, queuedAt, refusal: undefined });
    });
    void flush();
  }

  const clear = () =>
    inTurn(async () => {
      entries.set([]);
      await Promise.all((await storage.keys(OUTBOX_PREFIX)).map(storage.remove));
    });

  return { entries, outcomes, open, add, flush, discard, clear };
}
