/** Somebody leaves a household's account, and takes their memberships to one of their own. */
import { inSystem, visitClub } from '../../platform/database/scopes';
import { Refusal, notFound, refuseOn } from '../../platform/refusal';
import { type Caller, confirmPassword, emailChanges, readAccount } from './credentials';
import { membershipsOf } from './memberships';
import { hashOrNone, useUpCode } from './passwords';

interface Move {
  id: string;
  email: string;
  /** The password of the account that the member shared until now. */
  password: string;
  newPassword?: string;
}

/** If this sign-in is using the member, it moves along. Others that do may be anybody's, and end. */
export async function moveToOwnAccount(caller: Caller, from: string, move: Move): Promise<void> {
  const { services, accountId, sessionId } = caller;
  const shared = await confirmPassword(caller, from, move.password);
  await emailChanges.take(services, accountId);
  const passwordHash = await hashOrNone(services, move.newPassword);

  await inSystem(services, async (scope) => {
    const { db, now } = scope;
    const all = await membershipsOf(scope, accountId);
    const number = all.find(({ memberId }) => memberId === move.id)?.federationNo;
    if (!number) throw notFound();
    if (all.every(({ federationNo, endedAt }) => federationNo === number || endedAt))
      throw new Refusal('only_member');

    await useUpCode(scope, { email: shared.email, password: move.password });
    const { rulesAcceptedAt } = await readAccount(scope, accountId);
    const own = await db
      .insertInto('account')
      .values({ email: move.email, passwordHash, rulesAcceptedAt, createdAt: now })
      .returning('id as accountId')
      .executeTakeFirstOrThrow()
      .catch(refuseOn({ account_email_key: 'email_in_use' }));

    for (const { clubId, memberId } of all.filter((one) => one.federationNo === number)) {
      await visitClub(scope, clubId, (club) =>
        club.db.updateTable('member').set(own).where('id', '=', memberId).execute(),
      );
      await db
        .deleteFrom('session')
        .where('clubId', '=', clubId)
        .where('memberId', '=', memberId)
        .where('id', '<>', sessionId)
        .execute();
      if (memberId === caller.memberId)
        await db.updateTable('session').set(own).where('id', '=', sessionId).execute();
    }
  });
}
