import { createTransport } from 'nodemailer';
import type { Services } from '../services';

/** Plain text only, so nothing that a club typed can become markup. */
export interface Mail {
  subject: string;
  text: string;
}

export const canMail = ({ settings }: Services) => settings.smtpUrl !== undefined;

/** For a job, which tries again if this throws. Never call it inside a transaction. */
export async function sendMail({ settings }: Services, to: string, mail: Mail): Promise<void> {
  if (!settings.smtpUrl) throw new Error('SMTP_URL is not set.');
  await createTransport(settings.smtpUrl)
    .sendMail({
      ...mail,
      from: settings.mailFrom,
      to: { name: '', address: to },
      headers: { 'Auto-Submitted': 'auto-generated' },
    })
    .catch((error: Error) => {
      // A refusal quotes the address, which has no place in the log.
      throw new Error(error.message.replaceAll(to, 'the recipient'));
    });
}
