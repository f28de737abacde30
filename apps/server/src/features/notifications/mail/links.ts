/** A link in a mail is good for one member and one purpose. Its token is random, and stored hashed. */
import { DAY } from '@clubmatch/domain/dates';
import { KEPT_DAYS } from '@clubmatch/domain/privacy';
import { randomBytes } from 'node:crypto';
import { inSystem } from '../../../platform/database/scopes';
import { digest } from '../../../platform/digest';
import { pagePath } from '../../../platform/pages/mount';
import { notFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import type { Subject } from '../notice-types';
import type { MemberKey } from './recipients';

/** An answer link also ends with its subject, which is usually sooner. */
const LIFETIMES = {
  answer: KEPT_DAYS.notices * DAY,
  unsubscribe: KEPT_DAYS.notices * DAY,
  'prove-address': DAY,
};

type Purpose = keyof typeof LIFETIMES;

/** Answers with the link's whole address. */
export async function issueLink(
  services: Services,
  { clubId, memberId, address }: MemberKey & { address: string },
  purpose: Purpose,
  subject?: Subject,
  token = randomBytes(24).toString('base64url'),
): Promise<string> {
  await inSystem(services, ({ db, now }) =>
    db
      .insertInto('mailLink')
      .values({
        hash: digest(token),
        clubId,
        memberId,
        purpose,
        subjectKind: subject?.kind,
        subjectId: subject?.id,
        address: digest(address),
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return services.settings.publicUrl + pagePath(purpose, token);
}

export async function openLink(services: Services, purpose: Purpose, token: string) {
  const { address, ...link } = await inSystem(services, ({ db, now }) =>
    db
      .selectFrom('mailLink')
      .selectAll()
      .where('hash', '=', digest(token))
      .where('purpose', '=', purpose)
      .where('createdAt', '>', new Date(+now - LIFETIMES[purpose]))
      .executeTakeFirstOrThrow(notFound),
  );
  const wasSentTo = (other: string | undefined) => !!other && digest(other).equals(address);
  return { ...link, wasSentTo };
}
