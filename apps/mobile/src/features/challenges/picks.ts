import type { Moment } from '@clubmatch/contract/fields';
import { bestMoments } from '@clubmatch/domain/challenges';
import type { Duration } from '@clubmatch/domain/moments';
import { useState } from 'react';
import type { Output } from '@/client/routes';
import type { Dates } from '../plans/periods';

type Choices = Output<'find.moments'>['choices'];

/**
 * The duration and starts of a challenge: the best ones, until the member changes them. Those are on
 * other days than the `declined` moments.
 */
export function usePicks(
  choices: Choices = [],
  { first = '', last }: Partial<Dates> = {},
  declined: Pick<Moment, 'start'>[] = [],
) {
  const [length, setLength] = useState<Duration>();
  const [picked, setPicked] = useState<string[]>();
  // A pick by hand keeps its start at any duration, and its row says when it no longer fits.
  const [unfit, setUnfit] = useState<string[]>([]);
  const windowsFor = (minutes: Duration) =>
    choices.find((each) => each.minutes === minutes)?.windows ?? [];

  const searched = ({ start }: { start: string }) =>
    start >= first && (!last || start.slice(0, 10) <= last);
  const anySearched = windowsFor(60).flat().some(searched);
  const likely = (minutes: Duration) =>
    windowsFor(minutes)
      .flat()
      .filter((each) => !anySearched || searched(each))
      .filter((each) => !declined.some(({ start }) => each.start.startsWith(start.slice(0, 10))));

  // An hour and a half is the usual game, unless that would cost the free court on one of the days.
  const costsCourt = ({ start, freeCourts }: { start: string; freeCourts: number | null }) => {
    const longer = likely(90).filter((each) => each.start.startsWith(start.slice(0, 10)));
    return Boolean(freeCourts) && longer.length > 0 && !longer.some((each) => each.freeCourts);
  };
  const onlyAnHour =
    bestMoments(likely(60)).some(costsCourt) ||
    (likely(60).length > 0 && likely(90).every(({ freeCourts }) => freeCourts === 0));
  const minutes = length ?? (onlyAnHour ? 60 : 90);
  const windows = windowsFor(minutes);
  const starts = picked ?? bestMoments(likely(minutes)).map(({ start }) => start);

  function setStarts(next: string[]) {
    setLength(minutes);
    setPicked([...new Set(next)]);
  }

  const canSend = starts.length > 0 && unfit.length === 0;
  return {
    minutes,
    setMinutes: setLength,
    windows,
    starts,
    setStarts,
    setUnfit,
    canSend,
    byHand: picked !== undefined,
  };
}
