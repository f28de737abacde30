import type { Claim, Verdict } from '@clubmatch/contract/accounts';
import { HOUR } from '@clubmatch/domain/dates';
import { needsClaimCode } from '@clubmatch/domain/joining';
import { wallTime } from '@clubmatch/domain/zone';
import { sql } from 'kysely';
import { type Scope, inSystem } from '../../platform/database/scopes';
import { canMail } from '../../platform/mail/mailer';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';

/** Enough for a hundred members on one wifi who each mistype, and far too few to search the lists. */
const missesFrom = defineThrottle('unknown numbers from', { tries: 300, per: HOUR });

export type Listing = Awaited<ReturnType<typeof listingsOf>>[number];

/** The affiliated clubs on whose list a number is active, and not suspended. */
export async function listingsOf({ db, now, services }: Scope, { federationNo, clubId }: Claim) {
  const rows = await db
    .selectFrom('listEntry as entry')
    .innerJoin('club', 'club.id', 'entry.clubId')
    .select(['clubId', 'club.name as clubName', 'city', 'zone', 'contactEmail'])
    .select(['federationNo', 'fullName', 'email', 'birthDate', 'isAdmin', 'released'])
    .select(
      sql<boolean>`exists (
        select from member
        where (club_id, federation_no) = (entry.club_id, entry.federation_no) and ended_at is null
      )`.as('claimed'),
    )
    .where('federationNo', '=', federationNo)
    .where(sql<boolean>`entry.active and not entry.suspended and club.affiliated`)
    .orderBy('club.name')
    .execute();
  return rows
    .filter((row) => clubId === undefined || row.clubId === clubId)
    .map((row) => ({
      ...row,
      needsCode: needsClaimCode(row, wallTime(row.zone, now).date, canMail(services)),
      mailTo: canMail(services) ? row.email : null,
    }));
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
  const { claimed, needsCode, mailTo, clubName, contactEmail } = listing;
  if (claimed) return { status: 'registered', clubName, contactEmail };
  return needsCode ? { status: 'needs_code', byMail: mailTo !== null } : { status: 'open' };
}

export function theUnclaimed([listing, another]: Listing[]): Listing {
  if (!listing) throw new Refusal('number_not_found');
  if (another) throw new Refusal('club_not_chosen');
  if (listing.claimed) throw new Refusal('number_registered');
  return listing;
}

/** The subject of a throttle on one entry. */
export const entryKey = ({ clubId, federationNo }: Listing) => `${clubId} ${federationNo}`;
