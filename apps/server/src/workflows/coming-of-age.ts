/** A junior who turns 16 needs no consent, and is out of reach of those who meet juniors only. */
import { HOUR } from '@clubmatch/domain/dates';
import { isJunior } from '@clubmatch/domain/joining';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type ClubScope, type Scope, inClub, inSystem } from '../platform/database/scopes';
import { defineRecurringJob } from '../platform/jobs/job';
import { trustedNow } from '../platform/trusted-time';
import { endImpossiblePlans } from './end-plans';

/** In a club's scope that club's, and otherwise everybody's. */
async function adultsWithConsent({ db, now }: Scope) {
  const members = await db
    .selectFrom('activeMember as member')
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['club.id as clubId', 'zone', 'birthDate', sql<string>`member.id`.as('id')])
    .where('consent', 'is not', null)
    .execute();
  return members.filter(({ birthDate, zone }) => !isJunior(birthDate, wallTime(zone, now).date));
}

async function settleClub(scope: ClubScope): Promise<void> {
  for (const { id } of await adultsWithConsent(scope)) {
    await scope.db.updateTable('member').set({ consent: null }).where('id', '=', id).execute();
    await endImpossiblePlans(scope, id);
  }
}

export const comeOfAge = defineRecurringJob('come of age', 6 * HOUR, async (services) => {
  // A wrong clock must not cost a junior their consent and their plans.
  const now = await trustedNow(services);
  if (+services.now() - +now > HOUR) return;
  const adults = await inSystem(services, adultsWithConsent);
  for (const clubId of new Set(adults.map((adult) => adult.clubId)))
    await inClub(services, clubId, 'write', settleClub);
});
