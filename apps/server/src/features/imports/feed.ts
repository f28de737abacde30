import type { BookingFeed } from '@clubmatch/contract/imports';
import type { FeedFailure } from '@clubmatch/domain/imports';
import { toClubIso } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { announce } from '../../platform/live/announce';
import { forgetSource } from '../courts/bookings';
import { listCourts } from '../courts/courts';
import { problemsReport } from './report';

export type FeedSummary = Pick<NonNullable<BookingFeed['feed']>, 'bookings' | 'names' | 'problems'>;

const NEVER_SYNCED: FeedSummary = { bookings: 0, names: [], problems: problemsReport([]) };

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
export async function setFeedAddress({ db, now }: ClubScope, url: string): Promise<void> {
  const feed = { url, dueAt: now, triedAt: null, failure: null };
  await db
    .insertInto('bookingFeed')
    .values(feed)
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet(feed))
    .execute();
}

export async function removeFeed(scope: ClubScope): Promise<boolean> {
  const removed = await scope.db.deleteFrom('bookingFeed').returning('url').executeTakeFirst();
  if (!removed) return false;
  await forgetSource(scope, 'feed');
  announce(scope, ['imports']);
  return true;
}
