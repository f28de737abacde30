import { BOOKING_HORIZON_DAYS } from '@clubmatch/domain/court-limits';
import { HOUR, MINUTE } from '@clubmatch/domain/dates';
import type { FeedFailure } from '@clubmatch/domain/imports';
import { instantAt } from '@clubmatch/domain/zone';
import { inClub, inSystem, type ClubScope } from '../../platform/database/scopes';
import { defineRecurringJob } from '../../platform/jobs/job';
import type { Services } from '../../platform/services';
import { replaceBookings } from '../courts/deliveries';
import { loadCourtFinder, namesIn } from './court-names';
import { rangeAhead, toDelivery } from './delivery';
import { download } from './download';
import type { FeedSummary } from './feed';
import type { BookingOptions, BookingReading } from './reading/booking';
import { readBookingFile } from './reading/isolated';
import { summariseProblems } from './findings';

type Fetched = { reading: BookingReading } | { failure: FeedFailure };

/** A time beyond this was written by a clock that ran ahead, and must not hold up syncing. */
const farAhead = (now: Date) => new Date(now.getTime() + 2 * HOUR);

interface FeedOrder {
  url: string;
  range: BookingOptions;
  emptyConfirmed: boolean;
}

/** A cancelled booking shows that the feed is alive, as one that stands does. */
const isEmpty = ({ rows, mentions = [] }: BookingReading, { zone, from }: BookingOptions) =>
  rows.length === 0 && mentions.every(({ last }) => last < instantAt(zone, from, 0));

/** A feed without one good booking is more often broken than right, and would free every court. */
async function fetchFeed(
  services: Services,
  { url, range, emptyConfirmed }: FeedOrder,
): Promise<Fetched> {
  const downloaded = await download(url, services.settings.feedAllowedAddresses);
  if ('failure' in downloaded) return downloaded;
  const reading = await readBookingFile(downloaded.bytes, { ...range, wholeOnly: true });
  if (reading.refusal) return { failure: reading.refusal };
  const [problem] = reading.problems;
  if (problem && reading.rows.length === 0) {
    return { failure: { code: 'feed_unreadable', line: problem.line, value: problem.value } };
  }
  if (isEmpty(reading, range) && !emptyConfirmed) {
    return { failure: { code: 'feed_empty', line: null, value: '' } };
  }
  return { reading };
}

async function takeIn(scope: ClubScope, reading: BookingReading, range: BookingOptions) {
  const { courts, courtsOf } = await loadCourtFinder(scope);
  const coverage = { ...range, courtIds: courts.map(({ id }) => id) };
  const delivery = toDelivery(reading, courtsOf, coverage, range.zone);
  await replaceBookings(scope, { source: 'feed', ...delivery });
  return {
    bookings: delivery.bookings.length,
    names: namesIn(reading, courtsOf),
    problems: summariseProblems(reading.problems),
  } satisfies FeedSummary;
}

/** Fetches a club's feed, outside any transaction, and records how that went. */
export async function syncFeed(services: Services, clubId: string): Promise<void> {
  const feed = await inClub(services, clubId, 'read', async (scope) => {
    const row = await scope.db
      .selectFrom('bookingFeed')
      .select(['url', 'emptyConfirmed'])
      .executeTakeFirst();
    return row && { ...row, triedAt: scope.now, range: rangeAhead(scope, BOOKING_HORIZON_DAYS) };
  });
  if (!feed) return;
  const { url, triedAt, range } = feed;
  const fetched = await fetchFeed(services, feed);

  await inClub(services, clubId, 'write', async (scope) => {
    const failure = 'failure' in fetched ? JSON.stringify(fetched.failure) : null;
    // Meanwhile the address may have changed, or a later sync may have finished first.
    const current = await scope.db
      .updateTable('bookingFeed')
      .set({ triedAt, failure, dueAt: new Date(triedAt.getTime() + HOUR) })
      .where('url', '=', url)
      .where((row) =>
        row('triedAt', 'is', null)
          .or('triedAt', '<=', triedAt)
          .or('triedAt', '>', farAhead(scope.now)),
      )
      .returning('url')
      .executeTakeFirst();
    if (current && 'reading' in fetched) {
      const summary = JSON.stringify(await takeIn(scope, fetched.reading, range));
      const emptyConfirmed = isEmpty(fetched.reading, range);
      await scope.db
        .updateTable('bookingFeed')
        .set({ syncedAt: triedAt, summary, emptyConfirmed })
        .execute();
    }
  });
}

const claimDueFeed = (services: Services) =>
  inSystem(services, ({ db, now }) => {
    const due = db
      .selectFrom('bookingFeed')
      .select('clubId')
      .where((row) => row('dueAt', '<=', now).or('dueAt', '>', farAhead(now)))
      .where('clubId', 'in', db.selectFrom('club').select('id').where('affiliated', '=', true))
      .orderBy('dueAt')
      .limit(1)
      .forUpdate()
      .skipLocked();
    return db
      .updateTable('bookingFeed')
      .set({ dueAt: new Date(now.getTime() + HOUR) })
      .where('clubId', '=', due)
      .returning('clubId')
      .executeTakeFirst();
  });

/** One feed at a time and a minute at most, so that slow feeds never hold up pushes and mail. */
export const syncDueFeeds = defineRecurringJob('sync-feeds', MINUTE, async (services) => {
  const until = services.now().getTime() + MINUTE;
  while (services.now().getTime() < until) {
    const feed = await claimDueFeed(services);
    if (!feed) return;
    await syncFeed(services, feed.clubId);
  }
});
