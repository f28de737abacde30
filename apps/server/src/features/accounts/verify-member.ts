import type { Claim, Verdict } from '@clubmatch/contract/accounts';
import { HOUR } from '@clubmatch/domain/dates';
import { needsClaimCode } from '@clubmatch/domain/joining';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type Scope, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { canMail } from '../../platform/mail/mailer';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';

/** Enough for a hundred members on one wifi who each mistype, and far too few to search the lists. */
const missesFrom = defineThrottle('unknown numbers from', { tries: 300, per: HOUR });

export type Listing = Awaited<ReturnType<typeof listingsOf>>[number];

/**
 * The affiliated clubs on whose list a number is active and not suspended, or only the inviting
 * one.
 */
export async function listingsOf({ db, now, services }: Scope, claim: Claim) {
  const { federationNo, clubId, invitation } = claim;
  const rows = await db
    .selectFrom('listEntry as entry')
    .innerJoin('club', 'club.id', 'entry.clubId')
    .leftJoin('member as holder', (join) =>
      join
        .onRef('holder.clubId', '=', 'entry.clubId')
        .onRef('holder.federationNo', '=', 'entry.federationNo')
        .on('holder.endedAt', 'is', null),
    )
    .select(['entry.clubId', 'club.name as clubName', 'city', 'zone', 'contactEmail'])
    .select(['entry.federationNo', 'fullName', 'email', 'birthDate', 'isAdmin', 'released'])
    .select(['holder.id as holderId', 'holder.accountId', 'holder.confirmed', 'club.invitation'])
    .select(
      sql<boolean>`exists (
        select from claim_code
        where (club_id, federation_no, mailed_to) = (entry.club_id, entry.federation_no, entry.email)
          and expires_at > ${now})`.as('mailed'),
    )
    .where('entry.federationNo', '=', federationNo)
    .where(sql<boolean>`entry.active and not entry.suspended and club.affiliated`)
    .orderBy('club.name')
    .execute();
  const listings = rows
    .filter((row) => clubId === undefined || row.clubId === clubId)
    .map(({ holderId, accountId, confirmed, invitation: secret, ...row }) => ({
      ...row,
      claimed: confirmed === true,
      /** Whoever has registered with the number and is not confirmed. */
      waiting: holderId && !confirmed ? { memberId: holderId, accountId } : undefined,
      invited: digest(invitation ?? '').equals(digest(secret)),
      needsCode: needsClaimCode(row, wallTime(row.zone, now).date, canMail(services)),
      mailTo: canMail(services) ? row.email : null,
    }));
  const inviting = listings.filter(({ invited }) => invited);
  return inviting.length > 0 ? inviting : listings;
}

/** How a stranger's question about a number is always answered, so that every miss is counted. */
export async function lookUp(services: Services, from: string, claim: Claim): Promise<Listing[]> {
  await missesFrom.take(services, from);
  return inSystem(services, async (scope) => {
    const listings = await listingsOf(scope, claim);
    if (listings.length > 0) await missesFrom.giveBack(scope, from);
    return listings;
  });
}

export function verdictOn(listings: Listing[]): Verdict {
  const [listing, another] = listings;
  if (!listing) return { status: 'not_found' };
  if (another) {
    const clubs = listings.map(({ clubId, clubName, city }) => ({
      id: clubId,
      name: clubName,
      city,
    }));
    return { status: 'several_clubs', clubs };
  }
  const { claimed, waiting, invited, needsCode, mailTo, mailed, clubName, contactEmail } = listing;
  if (claimed) return { status: 'registered', clubName, contactEmail };
  if (!needsCode && (!waiting || invited)) return { status: 'open' };
  return {
    status: 'needs_code',
    byMail: mailTo !== null,
    ...(mailed && { mailed }),
    ...(waiting && { contested: true }),
  };
}

export function theUnclaimed([listing, another]: Listing[]): Listing {
  if (!listing) throw new Refusal('number_not_found');
  if (another) throw new Refusal('club_not_chosen');
  if (listing.claimed) throw new Refusal('number_registered');
  return listing;
}

/** The subject of a throttle on one entry. */
export const entryKey = ({ clubId, federationNo }: Listing) => `${clubId} ${federationNo}`;
