import { expect, onTestFinished, test, vi } from 'vitest';
import release from '../../../../package.json';
import source from '../../package.json';
import { withClient } from '../platform/database/pool';
import { openMailbox } from '../platform/mail/testing';
import { serveInOwnProcess } from '../testing/command-line';
import { createTestDatabase } from '../testing/database';
import { setUpWorld } from '../testing/world';

const FINGERPRINT = Array(32).fill('AB').join(':');

const world = setUpWorld(() => ({
  env: { IOS_APP: 'ABCDE12345.nl.smash', ANDROID_APP: `nl.smash, ${FINGERPRINT}` },
}));
const json = async (url: string) => (await fetch(url)).json();

async function serve(env = {}) {
  const { connection, databaseUrl } = await createTestDatabase();
  const server = await serveInOwnProcess({ DATABASE_URL: databaseUrl, ...env });
  onTestFinished(() => server.stop('SIGKILL').then(() => connection.close()));
  return { ...server, connection };
}

test('health says how late the jobs are', async () => {
  const health = `${world.url}/api/health`;
  world.clock.advance(600_000);
  expect(await json(health)).toEqual({ status: 'late', jobsLateSeconds: 600 });
  await world.jobs.runDue();
  expect(await json(health)).toEqual({ status: 'ok', jobsLateSeconds: 0 });
});

test('the phone apps that the operator names may open links', async () => {
  const apple = await json(`${world.url}/.well-known/apple-app-site-association`);
  expect(apple.applinks.details[0].appIDs).toEqual(['ABCDE12345.nl.smash']);
  expect(await json(`${world.url}/.well-known/assetlinks.json`)).toMatchObject([
    { target: { package_name: 'nl.smash', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('metrics have a port of their own, and name routes, not addresses', async () => {
  const { url, metrics } = await serve({ METRICS_PORT: '0' });
  await fetch(`${url}/api/health?secret`);
  expect(await (await fetch(`${url}/metrics`)).text()).not.toContain('clubmatch_');

  const text = await (await fetch(metrics)).text();
  expect(text).toContain('_count{method="GET",route="/api/health",status="200"} 1');
  expect(text).toContain('clubmatch_database_up 1');
  expect(text).not.toContain('secret');
});

test('the log names routes, and holds no address, token or body', async () => {
  const server = await serve();
  await fetch(`${server.url}/api/calendar/secret-link?secret-query`);
  await fetch(`${server.url}/api/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: 'Bearer secret-token' },
    body: JSON.stringify({
      email: 'secret@example.org',
      password: 'secret words',
      device: 'phone',
    }),
  });
  await server.stop();
  expect(server.log.join()).toContain('"route":"/api/sign-in"');
  expect(server.log.join()).not.toContain('secret');
});

test('a server that is told to stop first answers the request under way', async () => {
  const server = await serve();
  await withClient(server.connection.pool, async (client) => {
    await client.query('begin; lock table job');
    const answer = fetch(`${server.url}/api/health`);
    await vi.waitFor(async () => {
      await client.query('select pg_stat_clear_snapshot()');
      const waiting = await client.query(`select from pg_stat_activity
        where datname = current_database() and query like 'select "run_at" from "job"%'`);
      expect(waiting.rowCount).toBe(1);
    }, 30_000);
    const exitCode = server.stop();
    await vi.waitFor(() => expect(server.log.join()).toContain('stopping'), 30_000);
    await client.query('commit');

    expect((await answer).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

test('a mail server that greets and goes silent does not keep the server from stopping', async () => {
  const mailbox = Object.assign(await openMailbox(), { silent: true });
  onTestFinished(() => mailbox.close());
  const server = await serve({ SMTP_URL: mailbox.url });
  const query = (text: string) =>
    withClient(server.connection.pool, (client) => client.query(text));
  await query(`insert into job (kind, payload, run_at)
    select 'mail address changed', '{"to": "a@example.org", "language": "nl"}', now() from generate_series(1, 8);
    notify clubmatch_job`);
  const attempts = async () =>
    (await query(`select attempts from job where kind like 'mail address%'`)).rows;
  await vi.waitFor(async () => expect(await attempts()).toContainEqual({ attempts: 1 }), 30_000);

  expect(await server.stop()).toBe(0);
  // None has failed, so the server did not wait for the mail's deadline, and none is lost.
  expect(await attempts()).toEqual(Array(8).fill({ attempts: 0 }));
});

test('a release installs the versions that the server is tested with', () => {
  expect(source.dependencies).toMatchObject(release.dependencies);
});
