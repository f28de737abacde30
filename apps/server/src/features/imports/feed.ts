import type { BookingFeed } from '@clubmatch/contract/imports';
import type { FeedFailure } from '@clubmatch/domain/imports';
import { toClubIso } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { saveBookingPlace } from '../courts/booking-place';
import { listCourts } from '../courts/courts';
import { forgetSource } from '../courts/deliveries';
import { summariseProblems } from './findings';

export type FeedSummary = Pick<NonNullable<BookingFeed['feed']>, 'bookings' | 'names' | 'problems'>;

const NEVER_SYNCED: FeedSummary = { bookings: 0, names: [], problems: summariseProblems([]) };

export async function describeFeed(scope: ClubScope): Promise<BookingFeed> {
  const courts = await listCourts(scope);
  const feed = await scope.db.selectFrom('bookingFeed').selectAll().executeTakeFirst();
  if (!feed) return { courts, feed: null };
  return {
    courts,
    feed: {
      url: feed.url,
      triedAt: feed.triedAt && toClubIso(scope.zone, feed.triedAt),
      failure: feed.failure as FeedFailure | null,
      syncedAt: feed.syncedAt && toClubIso(scope.zone, feed.syncedAt),
      ...((feed.summary as FeedSummary | null) ?? NEVER_SYNCED),
    },
  };
}

/** The bookings from an earlier address stay until the new one has been read. */
export async function setFeedAddress(scope: ClubScope, url: string): Promise<void> {
  const { db, now } = scope;
  const feed = { url, dueAt: now, triedAt: null, failure: null, emptyConfirmed: false };
  await saveBookingPlace(scope, 'elsewhere');
  await db
    .insertInto('bookingFeed')
    .values(feed)
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet(feed))
    .execute();
}

/** An admin's answer to `feed_empty`: there really are no bookings. */
export async function confirmEmptyFeed({ db }: ClubScope): Promise<void> {
  await db.updateTable('bookingFeed').set({ emptyConfirmed: true }).execute();
}

export async function removeFeed(scope: ClubScope): Promise<boolean> {
  const removed = await scope.db.deleteFrom('bookingFeed').returning('url').executeTakeFirst();
  if (!removed) return false;
  await forgetSource(scope, 'feed');
  return true;
}
