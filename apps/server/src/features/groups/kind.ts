/** What a group does when its series makes a date, changes one, or calls one off. */
import { addDays } from '@clubmatch/domain/dates';
import { keptUntil, lapsesAt } from '@clubmatch/domain/games';
import { asksAt } from '@clubmatch/domain/groups';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { minutesIn, sameTimes } from '../../platform/times';
import { seatIn } from '../games/game';
import { endGame } from '../games/seats';
import { moveMatch } from '../matches/life/schedule';
import { occupiedAmong } from '../matches/occupied';
import { emptySeats } from '../series/dates';
import { dateMaker } from '../series/making';
import { tellOfDate } from '../series/notices';
import { type SeriesDate, type SeriesKind, among, isOff } from '../series/series';
import { applyAnswers, ofDates } from './answers';
import { playersOn, readCourts } from './courts';
import { GROUP, type GroupRow, readGroup } from './group';
import { reviewDatesAt } from './reviewing';

function usualDeadline({ zone }: ClubScope, group: GroupRow, { startsAt }: SeriesDate): number {
  const { date, minutes } = wallTime(zone, startsAt);
  return instantAt(zone, addDays(date, -group.deadlineDays), minutes);
}

async function setDeadlines(scope: ClubScope, dates: { id: string; deadline: Date }[]) {
  if (dates.length === 0) return;
  await sql`
    insert into group_date (game_id, deadline)
    select * from json_to_recordset(${JSON.stringify(dates)}) as given (id uuid, deadline timestamptz)
    on conflict (club_id, game_id) do update set deadline = excluded.deadline`.execute(scope.db);
  await reviewDatesAt(
    scope,
    dates.map(({ id, deadline }) => ({
      id,
      time: new Date(Math.max(+scope.now, asksAt(+deadline))),
    })),
  );
}

/** A date that is planned late gives people as long to answer as an invitation does. */
async function startAsking(scope: ClubScope, group: GroupRow, dates: SeriesDate[]) {
  const deadlines = dates.map((date) => {
    const soonest = keptUntil(+scope.now, lapsesAt(+date.startsAt));
    const deadline = new Date(Math.max(usualDeadline(scope, group, date), soonest));
    return { id: date.id, deadline };
  });
  await setDeadlines(scope, deadlines);
  await applyAnswers(scope, ofDates(dates));
}

async function callOffCourts(scope: ClubScope, dates: SeriesDate[]): Promise<void> {
  const courts = await readCourts(scope, dates);
  if (courts.length === 0) return;
  for (const court of courts) if (!isOff(court)) await endGame(scope, court, 'cancelled');
  await scope.db.updateTable('game').set({ dateId: null }).where(among(courts)).execute();
}

/** Moves a date's matches along with it. False if its places must be given again instead. */
async function moveMatches(scope: ClubScope, date: SeriesDate): Promise<boolean> {
  const courts = (await readCourts(scope, [date])).filter((court) => !isOff(court));
  const { startsAt, endsAt } = date;
  for (const court of courts) {
    const sameLength = minutesIn(court) === minutesIn(date);
    const wish = { ...seatIn(court), startsAt, endsAt };
    const occupied = await occupiedAmong(scope, playersOn(court, scope.now), wish);
    if (
      court.status !== 'full' ||
      court.startsAt <= scope.now ||
      !sameLength ||
      occupied.length > 0
    )
      return false;
  }
  for (const { matchId } of courts) if (matchId) await moveMatch(scope, matchId, startsAt);
  return courts.length > 0;
}

/** For a date that has a new time. Answers whether people must be asked again. */
async function followMove(scope: ClubScope, date: SeriesDate, before: SeriesDate) {
  const { db, zone } = scope;
  if (date.status === 'full') {
    if (await moveMatches(scope, date)) return false;
    await callOffCourts(scope, [date]);
    await db.updateTable('game').set({ status: 'open' }).where('id', '=', date.id).execute();
    tellOfDate(scope, date, 'moved');
  }
  // What somebody said for one day says nothing about another.
  if (wallTime(zone, date.startsAt).date !== wallTime(zone, before.startsAt).date)
    await db.deleteFrom('groupAnswer').where('gameId', '=', date.id).execute();
  return !isOff(date);
}

export const groupKind: SeriesKind = {
  ...GROUP,
  blocksCourts: false,

  made: async (scope, { id }, dates) => startAsking(scope, await readGroup(scope, id), dates),

  async changed(scope, series, changes) {
    const group = await readGroup(scope, series.id);
    const deadlines = changes.flatMap(({ date, before }) => {
      const deadline = new Date(usualDeadline(scope, group, date));
      const isAhead = date.status === 'open' && deadline > scope.now;
      return sameTimes(date, before) && isAhead ? { id: date.id, deadline } : [];
    });
    await setDeadlines(scope, deadlines);

    const toAskAgain = [];
    for (const { date, before } of changes)
      if (!sameTimes(date, before) && (await followMove(scope, date, before)))
        toAskAgain.push(date);
    if (toAskAgain.length === 0) return;
    await emptySeats(scope, toAskAgain);
    await startAsking(scope, group, toAskAgain);
  },

  off: (scope, _series, dates) => callOffCourts(scope, dates),
};

export const makeGroupDates = dateMaker(groupKind);
