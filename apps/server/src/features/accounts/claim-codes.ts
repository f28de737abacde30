import { randomInt } from 'node:crypto';
import { CLAIM_CODE_LIFETIME } from '@clubmatch/domain/joining';
import { toClubIso } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import type { ClubScope } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { Refusal } from '../../platform/refusal';
import { logAdminAction } from '../clubs/admin-log';
import { readEntry } from '../members/entries';
import { nameAndNumber } from '../members/list';

/** Nothing that is read as something else: no 0, O, 1, I or L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const BY_HAND = '';

const fourCharacters = () =>
  Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

const hashOf = ({ clubId }: ClubScope, federationNo: string, typed: string) =>
  digest(`${clubId} ${federationNo} ${typed.toUpperCase().replace(/[^A-Z\d]/g, '')}`);

/** Replaces the entry's previous code of the same kind. */
export async function issueCode(scope: ClubScope, federationNo: string, mailedTo = BY_HAND) {
  const code = `${fourCharacters()}-${fourCharacters()}`;
  const lifetime = CLAIM_CODE_LIFETIME[mailedTo === BY_HAND ? 'byHand' : 'byMail'];
  const fresh = {
    hash: hashOf(scope, federationNo, code),
    expiresAt: new Date(scope.now.getTime() + lifetime),
  };
  await scope.db
    .insertInto('claimCode')
    .values({ federationNo, mailedTo, ...fresh })
    .onConflict((conflict) =>
      conflict.columns(['clubId', 'federationNo', 'mailedTo']).doUpdateSet(fresh),
    )
    .execute();
  return { code, expiresAt: toClubIso(scope.zone, fresh.expiresAt) };
}

/** For an admin or the operator. */
export async function handOverCode(scope: ClubScope, federationNo: string) {
  const entry = await readEntry(scope, federationNo);
  if (entry.claim) throw new Refusal('number_registered');
  if (!entry.active || entry.suspended) throw new Refusal('entry_inactive');
  await logAdminAction(scope, 'code_issued', nameAndNumber(entry));
  return issueCode(scope, federationNo);
}

/** Ends all of an entry's codes as it is claimed, and says whether `typed` was one that held. */
export async function spendCodes(
  scope: ClubScope,
  { federationNo, email }: { federationNo: string; email: string | null },
  typed: string,
): Promise<boolean> {
  const codes = await scope.db
    .deleteFrom('claimCode')
    .where('federationNo', '=', federationNo)
    .returning(
      sql<boolean | null>`hash = ${hashOf(scope, federationNo, typed)} and expires_at > ${scope.now}
        and mailed_to in (${BY_HAND}, ${email})`.as('fits'),
    )
    .execute();
  return codes.some(({ fits }) => fits);
}
