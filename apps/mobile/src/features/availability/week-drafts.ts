import { blocksOf } from '@clubmatch/domain/slots';
import type { Sport } from '@clubmatch/domain/sports';
import { useRef, useState } from 'react';
import { useSaveWeek } from './queries';

/** Edits show at once and are saved one after another. What fails stays here to be sent again. */
export function useWeekDrafts() {
  const save = useSaveWeek();
  const [drafts, setDrafts] = useState<Partial<Record<Sport, number[]>>>({});
  const [status, setStatus] = useState<'idle' | 'saving' | 'saved' | 'failed'>('idle');
  const unsent = useRef(new Map<Sport, number[]>());
  const sending = useRef(false);

  async function send() {
    if (sending.current) return;
    sending.current = true;
    setStatus('saving');
    try {
      while (unsent.current.size > 0) {
        for (const [sport, week] of [...unsent.current]) {
          await save.run({ sport, blocks: blocksOf(week) });
          if (unsent.current.get(sport) === week) unsent.current.delete(sport);
        }
      }
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
    sending.current = false;
  }

  function change(sport: Sport, week: number[]) {
    setDrafts((others) => ({ ...others, [sport]: week }));
    unsent.current.set(sport, week);
    void send();
  }

  return { drafts, status, change, retry: () => void send() };
}
