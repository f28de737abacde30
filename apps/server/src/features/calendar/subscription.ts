import { randomBytes } from 'node:crypto';
import { DAY } from '@clubmatch/domain/dates';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { type MemberScope, inClub, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { eveningsOf, eventsOf, writeCalendar } from './events';

const DAYS_BACK = 60;

const pathOf = (token: string) => `/api/calendar/${token}/clubmatch.ics`;

/** Only the hash is kept, so this is the one time that the address can be shown. */
export async function renewLink({ db, memberId, now, services }: MemberScope): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  const link = { tokenHash: digest(token), createdAt: now };
  await db
    .insertInto('calendarLink')
    .values({ memberId, ...link })
    .onConflict((conflict) => conflict.columns(['clubId', 'memberId']).doUpdateSet(link))
    .execute();
  return services.settings.publicUrl + pathOf(token);
}

async function calendarAt(services: Services, token: string): Promise<string> {
  const { clubId, memberId } = await inSystem(services, ({ db }) =>
    db
      .selectFrom('calendarLink as link')
      .innerJoin('activeMember as member', (join) =>
        join.onRef('member.clubId', '=', 'link.clubId').onRef('member.id', '=', 'link.memberId'),
      )
      .innerJoin('club', 'club.id', 'link.clubId')
      .select(['link.clubId', 'link.memberId'])
      .where('tokenHash', '=', digest(token))
      .where('club.affiliated', '=', true)
      .executeTakeFirstOrThrow(notFound),
  );
  return inClub(services, clubId, 'read', async (scope) => {
    const since = new Date(+scope.now - DAYS_BACK * DAY);
    const events = [
      ...(await eventsOf(scope, memberId, sql<boolean>`me.starts_at > ${since}`)),
      ...(await eveningsOf(scope, memberId, since)),
    ];
    return writeCalendar(events, scope.now, { subscription: true });
  });
}

/** Outside the contract, because a calendar app speaks no JSON and cannot sign in. */
export function mountCalendar(app: FastifyInstance, services: Services): void {
  app.get<{ Params: { token: string } }>(pathOf(':token'), async ({ params }, reply) => {
    const calendar = await calendarAt(services, params.token);
    return reply
      .type('text/calendar; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(calendar);
  });
}
