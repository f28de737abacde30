/** Everything that the server holds of one account, as one JSON text. */
import { HOUR } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import { type Caller, readAccount } from '../features/accounts/credentials';
import { membershipsOf } from '../features/accounts/memberships';
import { listSignIns } from '../features/accounts/sign-ins';
import { readPhotoOf } from '../features/members/photos';
import { type ClubScope, inClub, inSystem } from '../platform/database/scopes';
import { defineThrottle } from '../platform/throttle';
import { gatherBelongings } from './belongings';
import { readableRecords } from './readable-records';

const downloads = defineThrottle('downloads of', { tries: 10, per: HOUR });

async function gatherMembership(scope: ClubScope, memberId: string) {
  const { db } = scope;
  const member = await db
    .selectFrom('member')
    .select([
      'id',
      'federationNo',
      'displayName',
      'language',
      'hidden',
      'offRanking',
      'consent',
      'gender',
    ])
    .select(['confirmed', 'claimedWithCode', 'createdAt', 'endedAt'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  // Anybody who has the club's invitation can claim a number, so only a code shows whose entry it is.
  const listEntry = await db
    .selectFrom('listEntry')
    .select(['fullName', 'active', 'suspended', 'isAdmin', 'gender', 'ratings'])
    .$if(member.claimedWithCode, (query) => query.select(['email', 'birthDate']))
    .where('federationNo', '=', member.federationNo)
    .where(sql.lit(member.endedAt === null && member.confirmed))
    .executeTakeFirst();
  const photo = await readPhotoOf(scope, memberId);
  return {
    member,
    listEntry,
    photo: photo && `data:image/jpeg;base64,${photo.toString('base64')}`,
    records: await readableRecords(scope, memberId, await gatherBelongings(scope, memberId)),
  };
}

export async function downloadData(caller: Caller): Promise<string> {
  const { services, accountId, now } = caller;
  await downloads.take(services, accountId);
  const { memberships, ...own } = await inSystem(services, async (scope) => ({
    account: await readAccount(scope, accountId),
    signIns: await listSignIns(scope, caller),
    memberships: await membershipsOf(scope, accountId),
  }));
  const clubs = [];
  for (const { clubId, clubName, memberId } of memberships) {
    const held = await inClub(services, clubId, 'read', (club) => gatherMembership(club, memberId));
    clubs.push({ club: clubName, ...held });
  }
  return JSON.stringify({ madeAt: now, ...own, clubs }, null, 2);
}
