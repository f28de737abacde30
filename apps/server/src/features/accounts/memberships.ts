/** One account at several clubs. Each club checks the number by its own rules. */
import type { Membership } from '@clubmatch/contract/accounts';
import type { Language } from '@clubmatch/domain/languages';
import { type Scope, inSystem, visitClub } from '../../platform/database/scopes';
import { Refusal, notFound } from '../../platform/refusal';
import type { Caller } from './credentials';
import { claimEntry, countGuess } from './registration';
import { liveMemberships } from './sessions';
import { listingsOf, theUnclaimed } from './verify-member';

/** Also the ones that have ended, whose history a club still holds. */
export const membershipsOf = ({ db }: Scope, accountId: string) =>
  db
    .selectFrom('member')
    .innerJoin('club', 'club.id', 'member.clubId')
    .select(['clubId', 'member.id as memberId', 'federationNo', 'endedAt'])
    .select(['club.name as clubName', 'city'])
    .where('accountId', '=', accountId)
    .orderBy('clubId')
    .execute();

async function ownNumber({ db }: Scope, { clubId, memberId }: Caller): Promise<string> {
  const { federationNo } = await db
    .selectFrom('member')
    .select('federationNo')
    .where('clubId', '=', clubId)
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return federationNo;
}

/** The account's clubs, and then the others that have its number on their list. */
export async function listClubs(scope: Scope, caller: Caller) {
  const federationNo = await ownNumber(scope, caller);
  const joined = (await membershipsOf(scope, caller.accountId)).filter(({ endedAt }) => !endedAt);
  const live = await liveMemberships(scope).where('accountId', '=', caller.accountId).execute();
  const listed = await listingsOf(scope, { federationNo });

  const standingAt = (clubId: string): Membership['standing'] => {
    if (clubId === caller.clubId) return 'current';
    return live.some((one) => one.clubId === clubId) ? 'member' : 'inactive';
  };
  const clubs: Membership[] = [
    ...joined
      .map((club) => ({ ...club, standing: standingAt(club.clubId), byMail: false }))
      .sort((one, other) => one.clubName.localeCompare(other.clubName)),
    ...listed
      .filter(({ clubId }) => !joined.some((one) => one.clubId === clubId))
      .map(({ clubId, clubName, city, claimed, needsCode, mailTo }): Membership => {
        const standing = claimed ? 'taken' : needsCode ? 'needs_code' : 'open';
        return { clubId, clubName, city, standing, byMail: mailTo !== null };
      }),
  ];
  return { federationNo, clubs };
}

/** Moves this sign-in, and with it the device's pushes. The account's other sign-ins stay. */
export async function switchClub(scope: Scope, caller: Caller, clubId: string): Promise<void> {
  const membership = await liveMemberships(scope)
    .where('accountId', '=', caller.accountId)
    .where('member.clubId', '=', clubId)
    .executeTakeFirstOrThrow(notFound);
  await scope.db
    .updateTable('session')
    .set(membership)
    .where('id', '=', caller.sessionId)
    .execute();
}

export async function joinClub(
  caller: Caller,
  { clubId, code, language }: { clubId: string; code: string; language: Language },
): Promise<void> {
  const { services, accountId } = caller;
  const listing = await inSystem(services, async (scope) => {
    const federationNo = await ownNumber(scope, caller);
    return theUnclaimed(await listingsOf(scope, { federationNo, clubId }));
  });
  await countGuess(services, listing, code);
  await inSystem(services, async (scope) => {
    const { federationNo } = listing;
    await visitClub(scope, clubId, (club) =>
      claimEntry(club, accountId, { federationNo, code, language }),
    );
  });
}

/** The membership that the account may end from here: any but the one that it is using. */
export async function otherMembership(scope: Scope, caller: Caller, clubId: string) {
  if (clubId === caller.clubId) throw new Refusal('club_in_use');
  const held = (await membershipsOf(scope, caller.accountId)).filter(
    (one) => one.clubId === clubId,
  );
  if (held.length === 0) throw notFound();
  return held;
}
