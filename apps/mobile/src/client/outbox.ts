import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { storage } from '@/platform/storage';
import { unshownFailures, useBusy } from './action';
import { callAny } from './api';
import { online, useIsOnline } from './connection';
import { live } from './live';
import { createOutbox, type Queued } from './outbox-queue';
import { reloadShown } from './reload';
import type { Input, Output, Route } from './routes';

export const outbox = createOutbox(storage, ({ route, input }) => callAny(route, input));

/** Entries whose form is still open, and shows a refusal itself. */
const awaited = new Set<string>();

/** A read mark holds nothing that the member wrote, so losing one needs no warning. */
export const isReadMark = ({ route }: Queued) => route === 'chat.markRead';

outbox.outcomes.subscribe((outcome) => {
  if (outcome.kind === 'delayed' || awaited.has(outcome.entry.id)) return;
  if (outcome.kind === 'refused' && isReadMark(outcome.entry))
    return void outbox.discard(outcome.entry.id);
  // The socket says what a write changed. A refusal often means that the screen was out of date.
  if (outcome.kind === 'refused' || !live.ready.get()) void reloadShown();
  if (outcome.kind === 'refused') unshownFailures.emit(outcome.error);
});

/** Queues a write under its client-made id. It resolves once the write would survive a restart. */
export function enqueue<R extends Route>(route: R, id: string, input: Input<R>) {
  return outbox.add({ id, route, input });
}

export type QueuedWrite<R extends Route> = Queued & { input: Input<R> };

const queuedByRoute = new Map<Route, Queued[]>();

/** The same list for as long as its entries are, so that one route's write redraws no other's screens. */
function queuedFor(route: Route) {
  const known = queuedByRoute.get(route);
  const queued = outbox.entries.get().filter((entry) => entry.route === route);
  if (known?.length === queued.length && known.every((entry, at) => entry === queued[at]))
    return known;
  queuedByRoute.set(route, queued);
  return queued;
}

/** A route's writes that are waiting or were refused, oldest first. */
export function useQueued<R extends Route>(route: R) {
  return useSyncExternalStore(outbox.entries.subscribe, () => queuedFor(route)) as QueuedWrite<R>[];
}

/** A write from a form that is sent now if it can be, and otherwise when the network is back. */
export function useQueuedAction<R extends Route>(route: R) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { busy, during } = useBusy();

  /** Answers with the reply. An immediate refusal is thrown and leaves the outbox, since the form still has the text. */
  const run = (id: string, input: Input<R>) =>
    during(async (): Promise<Output<R> | 'queued'> => {
      if (!online.get()) return enqueue(route, id, input).then(() => 'queued');
      let stop = () => {};
      const first = new Promise<Parameters<typeof outbox.outcomes.emit>[0]>((resolve) => {
        stop = outbox.outcomes.subscribe((outcome) => {
          if (outcome.kind === 'delayed' || outcome.entry.id === id) resolve(outcome);
        });
      });
      awaited.add(id);
      const outcome = await enqueue(route, id, input)
        .then(() => first)
        .finally(() => {
          stop();
          awaited.delete(id);
        });
      if (outcome.kind === 'delayed') return 'queued';
      await reloadShown();
      if (outcome.kind === 'sent') return outcome.output as Output<R>;
      await outbox.discard(id);
      throw outcome.error;
    });

  return { run, busy, offlineNote: isOnline ? undefined : t('offline.queued') };
}
