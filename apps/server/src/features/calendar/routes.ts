import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { forMember } from '../../platform/http/implement';
import { notFound } from '../../platform/refusal';
import { toMoment } from '../../platform/times';
import { eventsOf, writeCalendar } from './events';
import { renewLink } from './subscription';

const route = forMember.calendar;

export const calendarRoutes = {
  get: route.get.handler(async ({ context: { scope } }) => {
    const link = await scope.db
      .selectFrom('calendarLink')
      .select('createdAt')
      .where('memberId', '=', scope.memberId)
      .executeTakeFirst();
    return { since: link ? toClubIso(scope.zone, link.createdAt) : null };
  }),

  renew: route.renew.handler(async ({ context }) => ({ url: await renewLink(context.scope) })),

  revoke: route.revoke.handler(async ({ context: { scope } }) => {
    await scope.db.deleteFrom('calendarLink').where('memberId', '=', scope.memberId).execute();
  }),

  event: route.event.handler(async ({ context: { scope }, input }) => {
    const [event] = await eventsOf(scope, scope.memberId, sql`me.match_id = ${input.id}`);
    if (!event) throw notFound();
    return {
      ...event,
      ...toMoment(scope.zone, event),
      file: writeCalendar([event], scope.now),
    };
  }),
};
