import { CLAIM_CODE_LIFETIME } from '@clubmatch/domain/joining';
import { toClubIso } from '@clubmatch/domain/zone';
import type { ClubScope } from '../../platform/database/scopes';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { readEntry } from '../members/entries';
import { nameAndNumber } from '../members/list';
import { hashCode, newCode } from './short-codes';

const BY_HAND = '';

const hashOf = ({ clubId }: ClubScope, federationNo: string, typed: string) =>
  hashCode(`${clubId} ${federationNo}`, typed);

export async function issueCode(scope: ClubScope, federationNo: string, mailedTo = BY_HAND) {
  const code = newCode();
  const lifetime = CLAIM_CODE_LIFETIME[mailedTo === BY_HAND ? 'byHand' : 'byMail'];
  const expiresAt = new Date(scope.now.getTime() + lifetime);
  await scope.db
    .insertInto('claimCode')
    .values({ federationNo, mailedTo, hash: hashOf(scope, federationNo, code), expiresAt })
    .execute();
  return { code, expiresAt: toClubIso(scope.zone, expiresAt) };
}

/** For an admin or the operator. It replaces the code that was handed over before. */
export async function handOverCode(scope: ClubScope, federationNo: string) {
  const entry = await readEntry(scope, federationNo);
  if (entry.claim?.confirmed) throw new Refusal('number_registered');
  if (!entry.active || entry.suspended) throw new Refusal('entry_inactive');
  await logAdminAction(scope, 'code_issued', nameAndNumber(entry));
  await scope.db
    .deleteFrom('claimCode')
    .where('federationNo', '=', federationNo)
    .where('mailedTo', '=', BY_HAND)
    .execute();
  return issueCode(scope, federationNo);
}

/** If what was typed is one of the entry's codes and still good: the address that it was mailed to. */
export function findClaimCode(
  scope: ClubScope,
  { federationNo, email }: { federationNo: string; email: string | null },
  typed: string,
) {
  return scope.db
    .selectFrom('claimCode')
    .select('mailedTo')
    .where('federationNo', '=', federationNo)
    .where('hash', '=', hashOf(scope, federationNo, typed))
    .where('expiresAt', '>', scope.now)
    .where('mailedTo', 'in', [BY_HAND, email ?? BY_HAND])
    .executeTakeFirst();
}

export async function endClaimCodes({ db }: ClubScope, federationNo: string): Promise<void> {
  await db.deleteFrom('claimCode').where('federationNo', '=', federationNo).execute();
}
