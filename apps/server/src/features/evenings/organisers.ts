/**
 * Admins, and the members whom they name, plan and run every evening, so they can stand in for each
 * other.
 */
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { personIn } from '../clubs/people';

export const organises = ({ isAdmin, memberId }: MemberScope) =>
  sql<boolean>`(${isAdmin} or exists (select from evening_organiser where member_id = ${memberId}))`;

export async function organisesEvenings(scope: MemberScope): Promise<boolean> {
  const row = await scope.db.selectNoFrom(organises(scope).as('may')).executeTakeFirstOrThrow();
  return row.may;
}

export async function requireEveningOrganiser(scope: MemberScope): Promise<void> {
  if (!(await organisesEvenings(scope))) throw new Refusal('organisers_only');
}

export async function listOrganisers({ db }: MemberScope) {
  const rows = await db
    .selectFrom('eveningOrganiser')
    .innerJoin('member', 'member.id', 'memberId')
    .select(personIn('eveningOrganiser.memberId').as('person'))
    .where('endedAt', 'is', null)
    .orderBy('displayName')
    .execute();
  return rows.map(({ person }) => person);
}

export async function setEveningOrganiser(scope: MemberScope, memberId: string, wanted: boolean) {
  const { db } = scope;
  await db
    .selectFrom(wanted ? 'activeMember' : 'member')
    .select('id')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(notFound);
  const change = wanted
    ? db
        .insertInto('eveningOrganiser')
        .values({ memberId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('memberId')
    : db.deleteFrom('eveningOrganiser').where('memberId', '=', memberId).returning('memberId');
  if (await change.executeTakeFirst())
    await logAdminAction(scope, wanted ? 'organiser_added' : 'organiser_removed', memberId);
}
