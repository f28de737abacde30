/** The times that suit everybody whom a member has named for a game. */
import { MAX_DAYS_AHEAD, bestMoments, nearEnough } from '@clubmatch/domain/challenges';
import { type ClubDate, addDays } from '@clubmatch/domain/dates';
import { runsOf } from '@clubmatch/domain/slots';
import type { Sport } from '@clubmatch/domain/sports';
import { toClubIso } from '@clubmatch/domain/zone';
import type { MemberScope } from '../../platform/database/scopes';
import { withinReach } from '../members/reach';
import { readPlayers } from './players';
import { readTimetable } from './timetable';

interface Wanted {
  sport: Sport;
  minutes: number;
  memberIds: string[];
  from: ClubDate;
}

/** The best three in the two weeks from a date. Somebody who hides from Find shows no times. */
export async function startsTogether(scope: MemberScope, wanted: Wanted) {
  const { now, zone, memberId } = scope;
  const { sport, minutes, from } = wanted;
  const everybody = [...new Set([memberId, ...wanted.memberIds])];
  if ((await withinReach(scope, everybody)).length < everybody.length) return [];
  const dates = Array.from({ length: MAX_DAYS_AHEAD }, (_, day) => addDays(from, day));
  const { players } = await readPlayers(scope, sport, dates, everybody);
  const shownTime = (id: string, day: number) => {
    const player = players.get(id);
    return player && (!player.hidden || id === memberId) ? (player.free[day] ?? 0) : 0;
  };
  const shared = dates.map((_, day) => everybody.reduce((all, id) => all & shownTime(id, day), -1));
  if (!shared.some(Boolean)) return [];

  const timetable = await readTimetable(scope, sport, dates);
  const starts = timetable
    .playable(shared, now)
    .flatMap((mask, day) => runsOf(mask).map((run) => timetable.spanOf(day, ...run)))
    .flatMap((span) => timetable.startsIn(span, minutes, now))
    .filter(({ start }) => nearEnough(start, +now))
    .map(({ start, freeCourts }) => ({ start: toClubIso(zone, start), freeCourts }));
  return bestMoments(starts).sort((one, other) => one.start.localeCompare(other.start));
}
