import type { BookingForm } from '@clubmatch/contract/courts';
import { clockTime } from '@clubmatch/domain/dates';
import { wallTime } from '@clubmatch/domain/zone';
import { isRepeat } from '../../platform/client-ids';
import type { ClubScope } from '../../platform/database/scopes';
import { forMember } from '../../platform/http/implement';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { saveBookingPlace } from './booking-place';
import { listCourts, nameCourts, removeCourt, saveCourt } from './courts';
import { readCourtDay } from './day';
import { editBooking, removeBooking, setManualBooking } from './manual-bookings';
import { vouchForBookings } from './vouching';

const route = forMember.courts;

type LoggedBooking = Pick<BookingForm, 'courtIds' | 'date' | 'from'>;

const describe = async (scope: ClubScope, { courtIds, date, from }: LoggedBooking) =>
  `${await nameCourts(scope, courtIds)} · ${date} ${from}`;

export const courtsRoutes = {
  list: route.list.handler(async ({ context }) => ({ items: await listCourts(context.scope) })),

  save: route.save.handler(async ({ context: { scope }, input }) => {
    await saveCourt(scope, input.id, input);
    await logAdminAction(scope, 'court_saved', input.name);
  }),

  remove: route.remove.handler(async ({ context: { scope }, input }) => {
    await logAdminAction(scope, 'court_removed', await removeCourt(scope, input.id));
  }),

  day: route.day.handler(({ context, input }) => readCourtDay(context.scope, input.date)),

  book: route.book.handler(async ({ context: { scope }, input }) => {
    if (await isRepeat(scope, input.id, input)) return;
    await setManualBooking(scope, input.id, input);
    await logAdminAction(scope, 'booking_added', await describe(scope, input));
  }),

  editBooking: route.editBooking.handler(async ({ context: { scope }, input }) => {
    await editBooking(scope, input.id, input, input.laterWeeksToo);
    await logAdminAction(scope, 'booking_edited', await describe(scope, input));
  }),

  unbook: route.unbook.handler(async ({ context: { scope }, input }) => {
    const { startsAt, courtIds } = await removeBooking(scope, input.id, input);
    const { date, minutes } = wallTime(scope.zone, startsAt);
    const removed = { courtIds, date, from: clockTime(minutes) };
    await logAdminAction(scope, 'booking_removed', await describe(scope, removed));
  }),

  setBookingPlace: route.setBookingPlace.handler(async ({ context: { scope }, input }) => {
    const feed = await scope.db.selectFrom('bookingFeed').select('clubId').executeTakeFirst();
    if (feed && input.bookedAt === 'here') throw new Refusal('feed_in_use');
    await saveBookingPlace(scope, input.bookedAt);
    await logAdminAction(scope, `booked_${input.bookedAt}`);
  }),

  vouch: route.vouch.handler(async ({ context: { scope } }) => {
    await vouchForBookings(scope);
    await logAdminAction(scope, 'bookings_vouched');
  }),
};
