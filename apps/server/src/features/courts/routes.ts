import { forMember } from '../../platform/http/implement';
import { vouchForBookings } from './bookings';
import { listCourts, removeCourt, saveCourt } from './courts';
import { readCourtDay } from './day';
import { enterBooking, removeBooking } from './manual-bookings';

const route = forMember.courts;

export const courtsRoutes = {
  list: route.list.handler(async ({ context }) => ({ items: await listCourts(context.scope) })),

  save: route.save.handler(async ({ context: { scope }, input }) => {
    await saveCourt(scope, input.id, input);
  }),

  remove: route.remove.handler(async ({ context: { scope }, input }) => {
    await removeCourt(scope, input.id);
  }),

  day: route.day.handler(({ context, input }) => readCourtDay(context.scope, input.date)),

  book: route.book.handler(async ({ context: { scope }, input }) => {
    await enterBooking(scope, input.id, input);
  }),

  unbook: route.unbook.handler(async ({ context: { scope }, input }) => {
    await removeBooking(scope, input.id, input.laterWeeksToo ?? false);
  }),

  vouch: route.vouch.handler(async ({ context: { scope } }) => {
    await vouchForBookings(scope);
  }),
};
