import { weekOf } from '@clubmatch/domain/slots';
import { type WeekChange, applyChange, changeBetween } from '@clubmatch/domain/week-changes';
import type { Sport } from '@clubmatch/domain/sports';
import { useEffect, useEffectEvent, useState } from 'react';
import { unshownFailures } from '@/client/action';
import { useIsOnline } from '@/client/connection';
import { newId } from '@/client/new-id';
import { enqueue, outbox, useQueued } from '@/client/outbox';
import type { Output } from '@/client/routes';
import type { useAvailability } from './queries';

const ROUTE = 'availability.changeWeek';

type Edit = WeekChange & { sport: Sport };

/** The saved weeks with the edits that are still in the outbox on top, and ways to edit one. */
export function useWeeks(query: ReturnType<typeof useAvailability>, sport: Sport) {
  const online = useIsOnline();
  const queued = useQueued(ROUTE);
  const waiting = queued.filter(({ refusal }) => !refusal);
  const refused = queued.filter(({ refusal }) => refusal);
  const [edits, setEdits] = useState<Edit[]>([]);
  const [anySaved, setAnySaved] = useState(false);

  // The edit leaves the outbox before the query has reloaded, which would make it blink.
  const showSaved = useEffectEvent((week: Output<typeof ROUTE>) => {
    setAnySaved(true);
    query.patch((data) => ({
      ...data,
      weeks: [...data.weeks.filter((other) => other.sport !== week.sport), week],
    }));
  });
  useEffect(
    () =>
      outbox.outcomes.subscribe((outcome) => {
        if (outcome.kind === 'sent' && outcome.entry.route === ROUTE)
          showSaved(outcome.output as Output<typeof ROUTE>);
      }),
    [],
  );

  const weekFor = (wanted: Sport) =>
    waiting
      .map(({ input }) => input)
      .filter((edit) => edit.sport === wanted)
      .reduce(
        applyChange,
        weekOf(query.data?.weeks.find((saved) => saved.sport === wanted)?.blocks ?? []),
      );

  function send(edit: Edit) {
    const id = newId();
    enqueue(ROUTE, id, { ...edit, id }).catch(unshownFailures.emit);
  }

  function change(week: number[]) {
    const edit = { sport, ...changeBetween(weekFor(sport), week) };
    if (edit.added.length + edit.removed.length === 0) return;
    setEdits((earlier) => [...earlier, edit]);
    send(edit);
  }

  function takeBack(edit: Edit) {
    setEdits((all) => all.filter((other) => other !== edit));
    send({ sport, added: edit.removed, removed: edit.added });
  }

  function status() {
    if (waiting.length > 0) return online ? 'saving' : 'waiting';
    return anySaved && refused.length === 0 ? 'saved' : undefined;
  }

  const last = edits.filter((edit) => edit.sport === sport).at(-1);
  return {
    weekFor,
    change,
    undo: last && (() => takeBack(last)),
    status: status(),
    refused: refused.length > 0 && {
      retry: () => Promise.all(refused.map(outbox.add)),
      discard: () => Promise.all(refused.map(({ id }) => outbox.discard(id))),
    },
  };
}
