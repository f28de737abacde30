import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { PermanentFailure } from '../jobs/job';
import { createServices } from '../services';
import { readSettings } from '../settings';
import { listTroubles } from '../troubles';
import { MAIL_DEADLINE_MS, MailRefused, sendMail } from './mailer';
import { openMailbox } from './testing';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const services = createServices(readSettings({ SMTP_URL: mailbox.url, LOG_LEVEL: 'silent' }), {});
const send = (to = 'sanne@example.org') =>
  sendMail(services, to, { subject: 'Hoi', text: 'Hoi' }).catch((error) => error);
const troubles = () => listTroubles(services).map(({ kind }) => kind);

test('an unknown address is refused for good, unquoted, and is no trouble of the server', async () => {
  mailbox.unknown.push('gone@example.org');
  const error = await send('gone@example.org');
  expect(error).toBeInstanceOf(MailRefused);
  expect(error.isAboutRecipient).toBe(true);
  expect(error.message).not.toContain('gone@');
  expect(troubles()).toEqual([]);
});

test('a passing refusal may be tried again, and is a trouble until a mail goes out', async () => {
  mailbox.refusing = true;
  expect(await send()).not.toBeInstanceOf(PermanentFailure);
  expect(troubles()).toEqual(['mail_failing']);
  mailbox.refusing = false;
  expect(await send()).toBeUndefined();
  expect(troubles()).toEqual([]);
});

test('a server that greets and goes silent is given up on at the deadline', async () => {
  mailbox.silent = true;
  const soon = AbortSignal.timeout(200);
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(soon);
  onTestFinished(() => timeout.mockRestore());
  const error = await send();
  expect(timeout).toHaveBeenCalledWith(MAIL_DEADLINE_MS);
  expect(error).toBeInstanceOf(Error);
  expect(error).not.toBeInstanceOf(PermanentFailure);
});
