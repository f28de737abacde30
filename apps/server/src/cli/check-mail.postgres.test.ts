import { afterAll, expect, test } from 'vitest';
import { openMailbox } from '../platform/mail/testing';
import { clubmatch } from '../testing/command-line';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());

const check = (address, SMTP_URL?) => clubmatch(['check', 'mail', address], { SMTP_URL });

test('a test mail arrives', async () => {
  expect(await check('Operator@example.org', mailbox.url)).toMatchObject({ exitCode: 0 });
  expect(mailbox.take()).toMatchObject([
    { to: 'operator@example.org', subject: 'Clubmatch can send mail' },
  ]);
});

test('each failure says what to do about it, and shows no password', async () => {
  const closed = await openMailbox();
  await closed.close();
  mailbox.unknown.push('nobody@example.org');
  for (const [address, url, advice] of [
    ['a@example.org', undefined, 'SMTP_URL is not set'],
    ['nobody@example.org', mailbox.url, 'does not take mail for this address'],
    ['a@example.org', closed.url.replace('//', '//user:secret@'), 'No mail server answers at'],
    ['a@example.org', mailbox.url.replace('smtp:', 'smtps:'), 'Port 465 takes smtps://'],
  ]) {
    const { exitCode, stderr } = await check(address, url);
    expect({ exitCode, stderr }).toEqual({ exitCode: 1, stderr: expect.stringContaining(advice) });
    expect(stderr).not.toContain('secret');
  }
});
