/** Where a club's courts are booked: in a system of its own, or nowhere but here. */
import type { BookingPlace } from '@clubmatch/contract/courts';
import type { ClubScope } from '../../platform/database/scopes';
import { settleHolds } from './holds';

/** Null until an admin has said so, which counts as elsewhere. */
export async function readBookingPlace({ db }: ClubScope): Promise<BookingPlace | null> {
  const setting = await db.selectFrom('courtSetting').select('bookedElsewhere').executeTakeFirst();
  if (!setting) return null;
  return setting.bookedElsewhere ? 'elsewhere' : 'here';
}

export async function saveBookingPlace(scope: ClubScope, place: BookingPlace): Promise<void> {
  const setting = { bookedElsewhere: place === 'elsewhere' };
  await scope.db
    .insertInto('courtSetting')
    .values(setting)
    .onConflict((conflict) => conflict.column('clubId').doUpdateSet(setting))
    .execute();
  await settleHolds(scope);
}
