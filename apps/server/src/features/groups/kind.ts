/** What a group does when its series makes a date, changes one, or calls one off. */
import { addDays } from '@clubmatch/domain/dates';
import { keptUntil, lapsesAt } from '@clubmatch/domain/games';
import { asksAt } from '@clubmatch/domain/groups';
import { instantAt, wallTime } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { seatIn } from '../games/game';
import { endGame } from '../games/seats';
import { moveMatch } from '../matches/life/schedule';
import { occupiedAmong } from '../matches/occupied';
import { dateMaker } from '../series/making';
import { tellOfDate } from '../series/notices';
import { type SeriesDate, type SeriesKind, isOff } from '../series/series';
import { applyAnswers, ofDates } from './answers';
import { playersOn, readCourts } from './courts';
import { GROUP, type GroupRow, readGroup } from './group';
import { reviewDateAt } from './reviewing';

function usualDeadline({ zone }: ClubScope, group: GroupRow, { startsAt }: SeriesDate): number {
  const { date, minutes } = wallTime(zone, startsAt);
  return instantAt(zone, addDays(date, -group.deadlineDays), minutes);
}

async function setDeadline(scope: ClubScope, gameId: string, time: number): Promise<void> {
  const deadline = new Date(time);
  await scope.db
    .insertInto('groupDate')
    .values({ gameId, deadline })
    .onConflict((conflict) => conflict.columns(['clubId', 'gameId']).doUpdateSet({ deadline }))
    .execute();
  await reviewDateAt(scope, gameId, new Date(Math.max(+scope.now, asksAt(time))));
}

/** A date that is planned late gives people as long to answer as an invitation does. */
async function startAsking(scope: ClubScope, group: GroupRow, dates: SeriesDate[]) {
  for (const date of dates) {
    const soonest = keptUntil(+scope.now, lapsesAt(+date.startsAt));
    await setDeadline(scope, date.id, Math.max(usualDeadline(scope, group, date), soonest));
  }
  await applyAnswers(scope, ofDates(dates));
}

async function callOffCourts(scope: ClubScope, date: SeriesDate): Promise<void> {
  for (const court of await readCourts(scope, [date]))
    if (!isOff(court)) await endGame(scope, court, 'cancelled');
  await scope.db.updateTable('game').set({ dateId: null }).where('dateId', '=', date.id).execute();
}

/** Moves a date's matches along with it. False if its places must be given again instead. */
async function moveMatches(scope: ClubScope, date: SeriesDate): Promise<boolean> {
  const courts = (await readCourts(scope, [date])).filter((court) => !isOff(court));
  const { startsAt, endsAt } = date;
  for (const court of courts) {
    const sameLength = +court.endsAt - +court.startsAt === +endsAt - +startsAt;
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

export const groupKind: SeriesKind = {
  ...GROUP,
  blocksCourts: false,

  made: async (scope, { id }, dates) => startAsking(scope, await readGroup(scope, id), dates),

  async changed(scope, series, date, before) {
    const { db, zone, now } = scope;
    const group = await readGroup(scope, series.id);
    if (+date.startsAt === +before.startsAt && +date.endsAt === +before.endsAt) {
      const deadline = usualDeadline(scope, group, date);
      if (date.status === 'open' && deadline > +now) await setDeadline(scope, date.id, deadline);
      return;
    }
    if (date.status === 'full') {
      if (await moveMatches(scope, date)) return;
      await callOffCourts(scope, date);
      await db.updateTable('game').set({ status: 'open' }).where('id', '=', date.id).execute();
      tellOfDate(scope, date, 'moved');
    }
    // What somebody said for one day says nothing about another.
    if (wallTime(zone, date.startsAt).date !== wallTime(zone, before.startsAt).date)
      await db.deleteFrom('groupAnswer').where('gameId', '=', date.id).execute();
    if (isOff(date)) return;
    await db.deleteFrom('gameSeat').where('gameId', '=', date.id).execute();
    await startAsking(scope, group, [date]);
  },

  off: (scope, _series, date) => callOffCourts(scope, date),
};

export const makeGroupDates = dateMaker(groupKind);
