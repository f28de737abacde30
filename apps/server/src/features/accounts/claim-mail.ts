import type { Claim } from '@clubmatch/contract/accounts';
import { HOUR } from '@clubmatch/domain/dates';
import type { Language } from '@clubmatch/domain/languages';
import { inClub, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { defineJob } from '../../platform/jobs/job';
import { MailRefused, sendMail } from '../../platform/mail/mailer';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { defineThrottle } from '../../platform/throttle';
import { issueCode } from './claim-codes';
import { claimCodeMail } from './mails';
import { entryKey, listingsOf, lookUp, theUnclaimed } from './verify-member';

const mailsFor = defineThrottle('claim code mails for', { tries: 5, per: HOUR });

type Order = Claim & { language: Language };

/** The job makes the code, so that it never waits in the queue as plain text. */
export const mailClaimCode = defineJob<Order & { clubId: string }>(
  'mail claim code',
  async (services, order) => {
    const letter = await inClub(services, order.clubId, 'unlocked', async (scope) => {
      const [listing] = await listingsOf(scope, order);
      if (!listing?.mailTo || listing.claimed) return undefined;
      const { code } = await issueCode(scope, order.federationNo, listing.mailTo);
      return { to: listing.mailTo, code, clubName: listing.clubName };
    });
    if (!letter) return;
    const refusedClaimAddress = await sendMail(
      services,
      letter.to,
      claimCodeMail(order.language, letter),
    ).then(
      () => null,
      (error: unknown) => {
        if (!(error instanceof MailRefused && error.isAboutRecipient)) throw error;
        return digest(letter.to.toLowerCase());
      },
    );
    // Admins see it under Needs attention, since the member is waiting for a code that never comes.
    await inClub(services, order.clubId, 'write', ({ db }) =>
      db
        .updateTable('listEntry')
        .set({ refusedClaimAddress })
        .where('federationNo', '=', order.federationNo)
        .where('refusedClaimAddress', 'is distinct from', refusedClaimAddress)
        .execute(),
    );
  },
);

export async function requestClaimCode(
  services: Services,
  from: string,
  order: Order,
): Promise<void> {
  const listing = theUnclaimed(await lookUp(services, from, order));
  if (!listing.mailTo) throw new Refusal('cannot_mail');
  await mailsFor.take(services, entryKey(listing));
  const { clubId, federationNo } = listing;
  await inSystem(services, (scope) =>
    mailClaimCode.enqueue(scope, { clubId, federationNo, language: order.language }),
  );
}
