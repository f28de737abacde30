/** A member shows that the address they registered with is theirs, by a link that is mailed to it. */
import { DAY } from '@clubmatch/domain/dates';
import type { FastifyInstance } from 'fastify';
import { type MemberScope, inSystem } from '../../../platform/database/scopes';
import { defineJob } from '../../../platform/jobs/job';
import { writeMail } from '../../../platform/mail/layout';
import { canMail, sendMail } from '../../../platform/mail/mailer';
import { html } from '../../../platform/pages/html';
import { type Page, choiceButtons, factsCard, linkButton } from '../../../platform/pages/layout';
import { mountPage } from '../../../platform/pages/mount';
import { Refusal, notFound } from '../../../platform/refusal';
import type { Services } from '../../../platform/services';
import { defineThrottle } from '../../../platform/throttle';
import { issueLink, openLink } from './links';
import { savePreference } from './preferences';
import { type MemberKey, findRecipient } from './recipients';
import { mailWords } from './words';

const requests = defineThrottle('address proofs of', { tries: 5, per: DAY });

export const mailProofLink = defineJob<MemberKey>('mail proof link', async (services, key) => {
  const recipient = await findRecipient(services, key);
  if (!recipient) return;
  const { language, clubName, ownAddress: address } = recipient;
  const { subject, text, button, note } = mailWords[language].prove;
  const url = await issueLink(services, { ...key, address }, 'prove-address');
  // The address may be a stranger's, so the mail holds nothing that the member typed.
  const cards = [{ paragraphs: [text], button: { label: button, url }, note }];
  await sendMail(services, address, writeMail({ language, subject, clubName, cards }));
});

export async function requestProof(scope: MemberScope): Promise<void> {
  const { services, accountId, clubId, memberId } = scope;
  if (!canMail(services)) throw new Refusal('cannot_mail');
  await requests.count(scope, accountId);
  mailProofLink.enqueue(scope, { clubId, memberId });
}

async function recipientAt(services: Services, token: string) {
  const link = await openLink(services, 'prove-address', token);
  const recipient = await findRecipient(services, link);
  if (!recipient || !link.wasSentTo(recipient.ownAddress)) throw notFound();
  return recipient;
}

async function proofPage(services: Services, token: string): Promise<Page> {
  const { language, name, clubName, ownAddress, provedEmail, to } = await recipientAt(
    services,
    token,
  );
  const { prove, forMember, openApp } = mailWords[language];
  const isDone = provedEmail === ownAddress && to === 'own';
  return {
    language,
    overline: forMember(name, clubName),
    title: isDone ? prove.doneTitle : prove.title,
    body: html`<p>${isDone ? prove.doneText : prove.text}</p>
      ${factsCard([[prove.address, ownAddress]])}
      ${
        isDone
          ? linkButton(openApp, '/notifications')
          : choiceButtons([{ key: 'confirm', label: prove.button }])
      }`,
  };
}

export const mountProving = (app: FastifyInstance, services: Services) =>
  mountPage(app, 'prove-address', {
    show: (token) => proofPage(services, token),
    async submit(token) {
      const recipient = await recipientAt(services, token);
      await inSystem(services, async (scope) => {
        await scope.db
          .updateTable('account')
          .set({ provedEmail: recipient.ownAddress, provedByLinkOnly: true })
          .where('id', '=', recipient.accountId)
          .where('provedEmail', 'is distinct from', recipient.ownAddress)
          .execute();
        await savePreference(scope, recipient, { refusedAddress: null, provedAt: scope.now });
      });
      return proofPage(services, token);
    },
  });
