/** Links in mails to somebody on the list who has not registered. One of them confirms their number. */
import { DAY } from '@clubmatch/domain/dates';
import { PERSONAL_LINK_DAYS } from '@clubmatch/domain/invitations';
import type { Language } from '@clubmatch/domain/languages';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import type { ClubScope, Scope } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { pagePath } from '../../platform/pages/mount';
import { notFound } from '../../platform/refusal';
import { newToken } from './sessions';

const LIFETIME_DAYS = { join: PERSONAL_LINK_DAYS, 'stop-invitations': KEPT_DAYS.notices };

type Purpose = keyof typeof LIFETIME_DAYS;

export const addressHash = (address: string) => digest(address.toLowerCase());

/** Answers with the link's whole address. */
export async function issuePersonalLink(
  { db, now, services }: ClubScope,
  { federationNo, email }: { federationNo: string; email: string },
  link: { purpose: Purpose; language: Language; playInviteId?: string },
): Promise<string> {
  const token = newToken();
  const address = addressHash(email);
  await db
    .insertInto('personalLink')
    .values({ ...link, hash: digest(token), federationNo, address, createdAt: now })
    .execute();
  return services.settings.publicUrl + pagePath(link.purpose, token);
}

export const openPersonalLink = ({ db, now }: Scope, purpose: Purpose, token: string) =>
  db
    .selectFrom('personalLink')
    .selectAll()
    .where('hash', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('createdAt', '>', new Date(+now - LIFETIME_DAYS[purpose] * DAY))
    .executeTakeFirstOrThrow(notFound);

export type PersonalLink = Awaited<ReturnType<typeof openPersonalLink>>;

/**
 * A link holds while the entry has the address that it was mailed to, and nobody has registered
 * since.
 */
export const confirmsEntry = (
  link: PersonalLink,
  entry: { federationNo: string; email: string | null },
) =>
  link.memberId === null &&
  link.federationNo === entry.federationNo &&
  link.address.equals(addressHash(entry.email ?? ''));

/** So that no earlier link registers somebody else, should the number be released later. */
export async function bindPersonalLinks({ db }: ClubScope, federationNo: string, memberId: string) {
  await db
    .updateTable('personalLink')
    .set({ memberId })
    .where('federationNo', '=', federationNo)
    .where('purpose', '=', 'join')
    .where('memberId', 'is', null)
    .execute();
}
