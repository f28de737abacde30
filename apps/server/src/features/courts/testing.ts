import { randomUUID } from 'node:crypto';
import type { CourtForm } from '@clubmatch/contract/courts';
import { DEFAULT_OPENING_HOURS } from '@clubmatch/domain/court-limits';
import type { TestClub } from '../../testing/scenario';
import { saveCourt } from './courts';
import { settleHolds } from './holds';
import { vouchForBookings } from './vouching';

/** A tennis court that is open from 07:00 to 23:00, unless the options say otherwise. */
export async function addCourt(
  club: TestClub,
  name: string,
  options: Partial<CourtForm> = {},
): Promise<string> {
  const id = randomUUID();
  await club.act((scope) =>
    saveCourt(scope, id, {
      name,
      sport: 'tennis',
      ...DEFAULT_OPENING_HOURS,
      linkedIds: [],
      ...options,
    }),
  );
  return id;
}

/** A booking of the club's own, between two ISO times. It refreshes nothing. */
export function addBooking(
  club: TestClub,
  courtId: string,
  start: string,
  end: string,
): Promise<void> {
  return club.act(async (scope) => {
    const booking = {
      courtId,
      startsAt: new Date(start),
      endsAt: new Date(end),
      source: 'manual',
    } as const;
    await scope.db.insertInto('courtBooking').values(booking).execute();
    await settleHolds(scope);
  });
}

/** Until this is called, and again 24 hours later, the courts' status is unknown. */
export const markBookingsUpToDate = (club: TestClub) => club.act(vouchForBookings);
