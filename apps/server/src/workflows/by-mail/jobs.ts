/** Mail, as a reader of notices. Its jobs hold ids only. */
import { MINUTE } from '@clubmatch/domain/dates';
import { sql } from 'kysely';
import {
  type MailOrder,
  membersWithDueMail,
  takeDueMail,
} from '../../features/notifications/mail/due';
import { savePreference } from '../../features/notifications/mail/preferences';
import { findRecipient } from '../../features/notifications/mail/recipients';
import { selectNotices, wordNotices } from '../../features/notifications/wording';
import { inClub, inSystem } from '../../platform/database/scopes';
import { digest } from '../../platform/digest';
import { defineJob, defineRecurringJob } from '../../platform/jobs/job';
import { MailRefused, canMail, sendMail } from '../../platform/mail/mailer';
import { composeLetter } from './letter';

/** It looks at everything again, since a busy mail server can hold it up for hours. */
export const mailNotices = defineJob<MailOrder>('mail notices', async (services, order) => {
  const recipient = await findRecipient(services, order);
  if (!canMail(services) || !recipient?.address) return;
  const { address, kinds } = recipient;
  const unread = await inClub(services, order.clubId, 'read', async (scope) => {
    const rows = selectNotices(scope)
      .where('notice.id', '=', sql<string>`any(${order.noticeIds})`)
      .where('readAt', 'is', null)
      .orderBy('seq');
    return wordNotices(scope, await rows.execute());
  });
  const wanted = unread.filter(({ type }) => kinds.includes(type.kind));
  const mail = await composeLetter(services, { ...recipient, address }, wanted);
  if (!mail) return;
  await sendMail(services, address, mail).catch(async (error: unknown) => {
    if (!(error instanceof MailRefused && error.isAboutRecipient)) throw error;
    const refused = { refusedAddress: digest(address) };
    await inSystem(services, (scope) => savePreference(scope, order, refused));
  });
});

export const queueDueMail = defineRecurringJob('queue due mail', MINUTE, async (services) => {
  if (!canMail(services)) return;
  for (const { clubId, memberIds } of await inSystem(services, membersWithDueMail))
    await inSystem(services, async (scope) => {
      for (const order of await takeDueMail(scope, clubId, memberIds))
        mailNotices.enqueue(scope, order);
    });
});
