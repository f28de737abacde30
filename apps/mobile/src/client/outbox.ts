import type { Topic } from '@clubmatch/contract/live';
import { useMemo } from 'react';
import { storage } from '@/platform/storage';
import { unshownFailures } from './action';
import { callAny } from './api';
import { invalidate } from './invalidate';
import { createOutbox, type Queued } from './outbox-queue';
import { topicOf, type Input, type Route } from './routes';
import { useStore } from './store';

export const outbox = createOutbox(storage, ({ route, input }) => callAny(route, input));

outbox.outcomes.subscribe((outcome) => {
  if (outcome.kind === 'delayed') return;
  void invalidate(outcome.entry.invalidates);
  if (outcome.kind === 'refused') unshownFailures.emit(outcome.error);
});

/** Queues a write under its client-made id. It resolves once the write would survive a restart. */
export function enqueue<R extends Route>(
  route: R,
  id: string,
  input: Input<R>,
  invalidates: readonly Topic[] = [topicOf(route)],
) {
  return outbox.add({ id, route, input, invalidates });
}

export type QueuedWrite<R extends Route> = Queued & { input: Input<R> };

/** A route's writes that are waiting or were refused, oldest first. */
export function useQueued<R extends Route>(route: R) {
  const entries = useStore(outbox.entries);
  return useMemo(
    () => entries.filter((entry) => entry.route === route) as QueuedWrite<R>[],
    [entries, route],
  );
}
