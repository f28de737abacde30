/**
 * A household shares its sign-ins, so one may be on a child's phone. An admin's role is the club's
 * and not the household's, so acting as or on an admin takes the account's password.
 */
import type { Scope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';

interface Asker {
  accountId: string;
  memberId: string;
}

/**
 * Refuses if the account holds an admin who is another person than the one in use. With `memberId`,
 * only if that member is such a person. An admin of one club counts at every club, since going from
 * club to club takes no password.
 */
export async function refuseOtherAdmin({ db }: Scope, asker: Asker, memberId?: string) {
  const numberOf = (id: string) =>
    db
      .selectFrom('member')
      .select('federationNo')
      .where('accountId', '=', asker.accountId)
      .where('id', '=', id);
  const admins = db
    .selectFrom('member')
    .innerJoin('listEntry as entry', (join) =>
      join
        .onRef('entry.clubId', '=', 'member.clubId')
        .onRef('entry.federationNo', '=', 'member.federationNo'),
    )
    .select('member.id')
    .where('accountId', '=', asker.accountId)
    .where('endedAt', 'is', null)
    .where('isAdmin', '=', true)
    .where('member.federationNo', 'not in', numberOf(asker.memberId));
  const meant = memberId ? admins.where('member.federationNo', 'in', numberOf(memberId)) : admins;
  if (await meant.executeTakeFirst()) throw new Refusal('admin_needs_password');
}
