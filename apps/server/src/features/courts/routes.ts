import { clockTime } from '@clubmatch/domain/dates';
import { wallTime } from '@clubmatch/domain/zone';
import { forMember } from '../../platform/http/implement';
import { logAdminAction } from '../clubs/admin-log';
import { vouchForBookings } from './bookings';
import { listCourts, removeCourt, saveCourt } from './courts';
import { readCourtDay } from './day';
import { enterBooking, removeBooking } from './manual-bookings';

const route = forMember.courts;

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
    if (await enterBooking(scope, input.id, input)) {
      await logAdminAction(scope, 'booking_added', `${input.date} ${input.from}`);
    }
  }),

  unbook: route.unbook.handler(async ({ context: { scope }, input }) => {
    const start = await removeBooking(scope, input.id, input.laterWeeksToo ?? false);
    const { date, minutes } = wallTime(scope.zone, start);
    await logAdminAction(scope, 'booking_removed', `${date} ${clockTime(minutes)}`);
  }),

  vouch: route.vouch.handler(async ({ context: { scope } }) => {
    await vouchForBookings(scope);
    await logAdminAction(scope, 'bookings_vouched');
  }),
};
