import { nearEnough } from '@clubmatch/domain/challenges';
import { type ClubDate, MINUTE } from '@clubmatch/domain/dates';
import { LEAD_TIME, RIGHT_NOW_GRACE, START_STEP_MINUTES } from '@clubmatch/domain/moments';
import { SLOTS, runsOf, slotRange } from '@clubmatch/domain/slots';
import type { Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { clashingAmong } from '../matches/occupied';
import { readMatch } from '../matches/own-matches';
import { readTimetable } from './timetable';

interface Wanted {
  sport: Sport;
  date: ClubDate;
  minutes: number;
  matchId?: string;
  gameId?: string;
  notice?: 'none';
}

/** Who must be free. A match that still stands cannot move to the start that it has. */
async function playersFor(scope: MemberScope, matchId: string | undefined) {
  if (!matchId) return { memberIds: [scope.memberId] };
  const { sides, droppedOut, status, start } = await readMatch(scope, matchId);
  const memberIds = [...sides.a, ...sides.b].map(({ id }) => id);
  if (status !== 'scheduled') return { memberIds };
  return {
    memberIds: memberIds.filter((id) => !droppedOut.includes(id)),
    current: Date.parse(start),
  };
}

/** The starts within opening hours at which nobody is occupied, whatever their availability says. */
export async function startsOn(
  scope: MemberScope,
  { sport, date, minutes, matchId, gameId, notice }: Wanted,
) {
  const { now, zone } = scope;
  const { memberIds, current } = await playersFor(scope, matchId);
  const timetable = await readTimetable(scope, sport, [date], matchId);
  // Without a lead time, the first start is the quarter hour that is under way.
  const offeredAt = notice === 'none' ? new Date(+now - LEAD_TIME - RIGHT_NOW_GRACE) : now;
  const [open = 0] = timetable.playable([slotRange(0, SLOTS)], offeredAt);
  const starts = runsOf(open)
    .flatMap((run) => timetable.startsIn(timetable.spanOf(0, ...run), minutes, now))
    .filter(({ start }) => start > +now - START_STEP_MINUTES * MINUTE)
    .filter(({ start }) => start !== current && nearEnough(start, +now))
    .map((choice) => ({ ...choice, end: choice.start + minutes * MINUTE, memberIds }));
  const clashing = await clashingAmong(scope, starts, { kind: 'seat', planId: matchId ?? gameId });
  return starts
    .filter((choice) => !clashing.includes(choice))
    .map(({ start, freeCourts }) => ({ start: toClubIso(zone, start), freeCourts }));
}
