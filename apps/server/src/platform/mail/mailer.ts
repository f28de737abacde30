import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import { PermanentFailure } from '../jobs/job';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { noteTrouble } from '../troubles';

/** For the whole exchange, so that a server which answers a byte at a time is given up on too. */
export const MAIL_DEADLINE_MS = 30_000;

/** `writeMail` in layout.ts makes one. */
export interface Mail {
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; content: string; contentType: string }[];
}

/** The mail server said no for good, with a 5xx reply (RFC 5321, 4.2.1). */
export class MailRefused extends PermanentFailure {
  /** Whether it refused this recipient, as opposed to the sender, the login or the message. */
  readonly isAboutRecipient: boolean;

  constructor(message: string, isAboutRecipient: boolean) {
    super(message);
    this.isAboutRecipient = isAboutRecipient;
  }
}

/** The mail server was given the mail and did not answer, so it may well have arrived (RFC 1047). */
export class MailUnanswered extends Error {}

/** What nodemailer adds to the error of a command that the server answered. */
export type SmtpError = Error & { code?: string; responseCode?: number; command?: string };

export const canMail = ({ settings, keepMail }: Services) =>
  settings.smtpUrl !== undefined || keepMail !== undefined;

/** Awaited when the mail server has accepted the recipient, just before it is given the mail. */
type BeforeHandOver = () => Promise<unknown>;

/** The exchange with the mail server alone. It throws what nodemailer throws. */
export async function transmit(
  { smtpUrl, mailFrom }: Settings,
  to: string,
  mail: Mail,
  beforeHandOver?: BeforeHandOver,
) {
  if (!smtpUrl) throw new Error('SMTP_URL is not set.');
  const message = {
    ...mail,
    from: mailFrom,
    to: { name: '', address: to },
    headers: { ...mail.headers, 'Auto-Submitted': 'auto-generated' },
    signal: AbortSignal.timeout(MAIL_DEADLINE_MS),
  };
  async function* onceAskedFor(content: Readable) {
    await beforeHandOver?.();
    yield* content;
  }
  const transport = createTransport(smtpUrl);
  transport.use('stream', (outgoing, done) => {
    outgoing.message.processFunc((content) =>
      Readable.from(onceAskedFor(content), { objectMode: false }),
    );
    done();
  });
  await transport.sendMail(message);
}

/**
 * For a job in a mail lane. That tries again if this throws, unless it throws `MailRefused`. Never
 * call it inside a transaction.
 */
export async function sendMail(
  services: Services,
  to: string,
  mail: Mail,
  beforeHandOver?: BeforeHandOver,
): Promise<void> {
  const { settings, keepMail } = services;
  if (keepMail && !settings.smtpUrl) return keepMail(to, mail);
  let isHandedOver = false;
  const handOver = async () => {
    await beforeHandOver?.();
    isHandedOver = true;
  };
  await transmit(settings, to, mail, handOver).catch(
    ({ message: reason, responseCode = 0, command }: SmtpError) => {
      const isPermanent = responseCode >= 500;
      // 5.7.x is the server's policy, such as a refusal to relay, and so not the address's fault.
      const isAboutRecipient = command === 'RCPT TO' && !/\b[45]\.7\.\d/.test(reason);
      if (!isAboutRecipient) noteTrouble(services, 'mail_failing', true);
      // A refusal quotes the address, which has no place in the log.
      const words = reason.replaceAll(to, 'the recipient');
      if (isHandedOver && responseCode === 0) throw new MailUnanswered(words);
      throw isPermanent ? new MailRefused(words, isAboutRecipient) : new Error(words);
    },
  );
  noteTrouble(services, 'mail_failing', false);
}
