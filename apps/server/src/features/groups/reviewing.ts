/**
 * A date runs itself: it asks who is in, gives the places, fills its courts, and warns if it
 * cannot.
 */
import { asksAt, warnsAt } from '@clubmatch/domain/groups';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, inClub } from '../../platform/database/scopes';
import { defineJob } from '../../platform/jobs/job';
import { setSeats, stateOf } from '../games/game';
import { callOffMatch } from '../matches/life/schedule';
import { type SeriesDate, among, isOff, readDate } from '../series/series';
import { applyAnswers, ofDates, readAnswers } from './answers';
import { isShort, playersOn, readCourts } from './courts';
import { askForSubstitutes } from './filling';
import { GROUP, type GroupRow, readGroup } from './group';
import { tellOfGroupDate } from './notices';
import { placeDate } from './placing';

const timesOf = ({ db }: ClubScope, { id }: SeriesDate) =>
  db.selectFrom('groupDate').selectAll().where('gameId', '=', id).executeTakeFirstOrThrow();

const setWarning = ({ db }: ClubScope, dateId: string, warnAt: Date | null) =>
  db.updateTable('groupDate').set({ warnAt }).where('gameId', '=', dateId).execute();

/** For when a court of this date, with this start, has just become short. */
export async function startFilling(scope: ClubScope, dateId: string, start: Date): Promise<void> {
  const time = warnsAt(+scope.now, +start, wallTime(scope.zone, start).minutes);
  await setWarning(scope, dateId, new Date(time));
  await reviewDateAt(scope, dateId, scope.now);
}

async function askWhoIsIn(scope: ClubScope, date: SeriesDate): Promise<void> {
  await applyAnswers(scope, ofDates([date]));
  const unasked = (await readAnswers(scope, ofDates([date])))
    .filter(({ isRegular, answer }) => isRegular && answer === 'unanswered')
    .flatMap(({ memberId }) => (stateOf(date, memberId) === 'told' ? [] : memberId));
  await setSeats(scope, date.id, unasked, 'told');
  tellOfGroupDate(scope, date, 'areYouIn', unasked);
}

async function reviewOpenDate(scope: ClubScope, group: GroupRow, date: SeriesDate) {
  const { deadline } = await timesOf(scope, date);
  if (scope.now >= deadline) {
    await placeDate(scope, group, date.id);
    return startFilling(scope, date.id, date.startsAt);
  }
  const asking = new Date(asksAt(+deadline));
  if (scope.now >= asking) await askWhoIsIn(scope, date);
  await reviewDateAt(scope, date.id, scope.now >= asking ? deadline : asking);
}

async function reviewCourts(scope: ClubScope, group: GroupRow, date: SeriesDate) {
  const { now } = scope;
  const { warnAt } = await timesOf(scope, date);
  const next: number[] = [];
  for (const court of await readCourts(scope, [date])) {
    if (isShort(court, now)) {
      next.push((await askForSubstitutes(scope, group, court)) ?? 0, Number(warnAt));
      if (warnAt && warnAt <= now && !court.playsShort)
        tellOfGroupDate(scope, date, 'short', playersOn(court, now));
    }
    if (court.status !== 'open' || !court.matchId) continue;
    // A match that was played with an empty seat has no score to wait for.
    if (court.endsAt > now) next.push(+court.endsAt);
    else await callOffMatch(scope, court.matchId, 'cancelled');
  }
  if (warnAt && warnAt <= now) await setWarning(scope, date.id, null);
  const toCome = next.filter((time) => time > +now);
  if (toCome.length > 0) await reviewDateAt(scope, date.id, new Date(Math.min(...toCome)));
}

export const reviewGroupDate = defineJob<{ clubId: string; dateId: string }>(
  'review group date',
  (services, { clubId, dateId }) =>
    inClub(services, clubId, 'write', async (scope) => {
      const date = await readDate(scope, GROUP, dateId);
      if (isOff(date) || date.reviewAt > scope.now) return;
      const review = date.status === 'open' ? reviewOpenDate : reviewCourts;
      await review(scope, await readGroup(scope, date.seriesId), date);
    }),
);

/** Jobs that were queued for these dates before find nothing to do. */
export async function reviewDatesAt(scope: ClubScope, reviews: { id: string; time: Date }[]) {
  await sql`
    update game set review_at = time
    from json_to_recordset(${JSON.stringify(reviews)}) as review (id uuid, time timestamptz)
    where game.id = review.id and ${among(reviews, 'game.id')}`.execute(scope.db);
  for (const { id, time } of reviews)
    reviewGroupDate.enqueue(scope, { clubId: scope.clubId, dateId: id }, time);
}

const reviewDateAt = (scope: ClubScope, id: string, time: Date) =>
  reviewDatesAt(scope, [{ id, time }]);
