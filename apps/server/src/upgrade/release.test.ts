import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { pushesAt } from '../features/notifications/testing';
import { openBackupFile } from '../platform/backup/backup-file';
import { restore } from '../platform/backup/restore';
import { openConnection } from '../platform/database/connection';
import { migrate, readMigrations } from '../platform/database/migrate';
import { inSystem } from '../platform/database/scopes';
import { openMailbox } from '../platform/mail/testing';
import { createTestDatabase } from '../testing/database';
import { apiAt } from '../testing/scenario';
import { movableClock, startTestServer } from '../testing/test-server';
import { repairPlans } from '../workflows/repair-plans';
import { letPass } from '../workflows/testing';
import { fixture, readFixture, unexplainedDifferences } from './release.testing';

const { now, members, secrets, sentBefore, calendar } = readFixture('seen.json.gz');

const BACKUP = fixture('club.backup.gz');
const { RELEASE_CHECKOUT } = process.env;
const dataDir = join(tmpdir(), `clubmatch-release-${randomUUID()}`);
afterAll(() => rmSync(dataDir, { recursive: true, force: true }));

/** Each gives an upgraded database with the release's rows. */
const ways = {
  async 'a backup of the release'() {
    const { connection } = await createTestDatabase({ empty: true });
    await restore(connection, await openBackupFile(BACKUP));
    return connection;
  },
  async 'a database of the release'() {
    const connection = await (RELEASE_CHECKOUT ? madeByTheRelease() : madeByItsMigrations());
    await migrate(connection);
    return connection;
  },
};

async function madeByItsMigrations() {
  const { connection } = await createTestDatabase({ empty: true });
  const backup = await openBackupFile(BACKUP);
  const migrations = readMigrations().filter(({ name }) => backup.migrations.includes(name));
  await restore(connection, backup, { migrations });
  return connection;
}

/** The release's own command fills a PostgreSQL database or, in the embedded suite, a folder. */
async function madeByTheRelease() {
  const { connection, databaseUrl } = await createTestDatabase({ empty: true });
  await connection.close();
  const command = join(RELEASE_CHECKOUT, 'apps/server/dist/cli/main.js');
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  await promisify(execFile)(process.execPath, [command, 'restore', BACKUP], { env });
  return openConnection({ databaseUrl, dataDir });
}

describe.each(Object.keys(ways))('%s', (way) => {
  let server, mailbox;
  const as = (name) => apiAt(server.url, () => server.tokens.sign(members[name].sessionId));

  beforeAll(async () => {
    const connection = await ways[way]();
    mailbox = await openMailbox();
    const env = { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://club.example.org' };
    server = await startTestServer(connection, { clock: movableClock(now), env });
  });
  afterAll(async () => {
    await server.stop();
    await mailbox.close();
  });

  test('shows every member what they saw', async () => {
    expect(await unexplainedDifferences(server, members)).toEqual([]);
  });

  test('queues the repair of plans that were left half alive', async () => {
    const jobs = await inSystem(server.services, ({ db }) =>
      db.selectFrom('job').select('kind').where('runAt', '<=', server.clock.now()).execute(),
    );
    expect(jobs).toContainEqual({ kind: repairPlans.kind });
  });

  test('keeps calendar subscriptions, with the same events', async () => {
    const events = (text) => text.match(/^(UID|DTSTART|DTEND|STATUS).*/gm);
    const today = await (await fetch(server.url + secrets.calendarPath)).text();
    expect(events(today)).toEqual(events(calendar));
  });

  test('counts a write once that a device sends again', async () => {
    const { message, weekChange } = sentBefore;
    const sanne = as('sanne');
    await sanne.chat.send(message);
    expect((await sanne.chat.messages({ id: message.threadId })).items).toHaveLength(1);
    await sanne.availability.saveWeek({ sport: 'tennis', blocks: [] });
    expect((await sanne.availability.changeWeek(weekChange)).blocks).toEqual([]);
  });

  test('sends the pushes and mails that were queued', async () => {
    const pushes = await pushesAt(server, `ExponentPushToken[${members.daan.sessionId}]`);
    expect(pushes.map(({ body }) => body)).toEqual(
      expect.arrayContaining([expect.stringContaining('Zoë'), 'Neem jij ballen mee?']),
    );
    expect(mailbox.take().map(({ to }) => to)).toEqual(
      expect.arrayContaining(['daan@example.org', 'femke@example.org', 'wim@example.org']),
    );
  });

  test('keeps passwords, sign-ins, reset links and claim codes', async () => {
    const { accounts } = server.stranger;
    const { password, refreshToken, resetToken, claim } = secrets;
    const signedIn = { accessToken: expect.any(String) };
    const email = 'sanne@example.org';
    expect(await accounts.signIn({ email, password, device: 'phone' })).toMatchObject(signedIn);
    expect(await accounts.refresh({ refreshToken })).toMatchObject(signedIn);
    expect(await accounts.resetPassword({ token: resetToken, password })).toMatchObject({
      email: 'lotte@example.org',
    });
    const rest = { password, acceptsRules: true, language: 'nl', device: 'phone' };
    expect(await accounts.register({ ...claim, ...rest, email: 'yara@example.org' })).toMatchObject(
      signedIn,
    );
  });

  test('finishes every job that was waiting, and confirms the result that was due', async () => {
    const { items } = await as('sanne').results.open();
    const { match } = items.find(({ status }) => status === 'awaiting_confirmation');
    const waiting = () =>
      inSystem(server.services, ({ db }) =>
        db.selectFrom('job').select(['id', 'kind']).where('recurring', '=', false).execute(),
      );
    const before = (await waiting()).map(({ id }) => id);
    await letPass(server, Date.parse('2027-02-01T09:00:00+01:00') - +server.clock.now());
    expect((await waiting()).filter(({ id }) => before.includes(id))).toEqual([]);
    expect((await as('sanne').results.get({ id: match.id })).status).toBe('confirmed');
  });
});
