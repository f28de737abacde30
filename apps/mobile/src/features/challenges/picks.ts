import { bestMoments, bestStart } from '@clubmatch/domain/challenges';
import type { Duration } from '@clubmatch/domain/moments';
import { useState } from 'react';
import type { Output } from '@/client/routes';

type Choices = Output<'find.moments'>['choices'];

/** The duration and starts of a challenge: the best ones, until the member changes them. */
export function usePicks(choices: Choices = []) {
  const [length, setLength] = useState<Duration>();
  const [picked, setPicked] = useState<string[]>();
  const windowsFor = (minutes: Duration) =>
    choices.find((each) => each.minutes === minutes)?.windows ?? [];

  // An hour and a half is the usual game, unless that would cost the free court.
  const onlyAnHour =
    windowsFor(60).length > 0 &&
    windowsFor(90)
      .flat()
      .every(({ freeCourts }) => freeCourts === 0);
  const minutes = length ?? (onlyAnHour ? 60 : 90);
  const windows = windowsFor(minutes);
  const starts = picked ?? bestMoments(windows.flat()).map(({ start }) => start);

  /** A pick that no longer fits its window moves to one that does, on the same day. */
  function setMinutes(next: Duration) {
    const offered = windowsFor(next).flat();
    const isIn = (list: typeof offered, start: string) => list.some((each) => each.start === start);
    const moved = (start: string) =>
      isIn(windows.flat(), start) && !isIn(offered, start)
        ? (bestStart(offered.filter((each) => each.start.startsWith(start.slice(0, 10))))?.start ??
          start)
        : start;
    setLength(next);
    setPicked(picked && [...new Set(picked.map(moved))]);
  }

  function setStarts(next: string[]) {
    setLength(minutes);
    setPicked([...new Set(next)]);
  }

  return { minutes, setMinutes, windows, starts, setStarts, byHand: picked !== undefined };
}
