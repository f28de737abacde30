/** What docs/operating.md promises of a PostgreSQL whose owner is no superuser. */
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  createPostgresDatabase,
  type PostgresServer,
  startPostgres,
} from '../../testing/postgres-server';
import { findPostgres } from '../../testing/programs';
import { apiAt } from '../../testing/scenario';
import { startTestServer } from '../../testing/test-server';
import { setUpWorld } from '../../testing/world';
import { openConnection } from './connection';
import { migrate } from './migrate';
import { withClient } from './pool';

const world = setUpWorld();
let cluster: PostgresServer;
beforeAll(async () => void (cluster = await startPostgres()));
afterAll(() => cluster.stop());

/** Never synchronous: this process reads the cluster's log, and a full log pipe stalls the cluster. */
const run = (program: string, args: string[], input?: Buffer) =>
  new Promise<{ status: unknown; stdout: Buffer; stderr: Buffer }>((resolve) => {
    const options = { encoding: 'buffer', maxBuffer: 2 ** 26 } as const;
    execFile(join(findPostgres(), program), args, options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ).stdin.end(input);
  });
const as = (username: string, url = cluster.url) => Object.assign(new URL(url), { username }).href;
const psql = (url: string, statement: string) => run('psql', ['-c', statement, url]);

async function databaseOf(owner: string) {
  await psql(as('postgres'), `create role ${owner} login createdb createrole`);
  return createPostgresDatabase(as(owner), { empty: true });
}

async function serve(databaseUrl: string) {
  const connection = await openConnection({ databaseUrl });
  await migrate(connection);
  const server = await startTestServer(connection);
  onTestFinished(() => server.stop());
  return server;
}

const accessRules = ({ pool }) =>
  withClient(pool, async (client) => {
    const { rows } = await client.query(`
      select concat_ws(' ', tablename, policyname, permissive, cmd, roles, qual, with_check) as rule from pg_policies
      union all
      select concat_ws(' ', table_name, column_name, privilege_type, grantee)
      from information_schema.column_privileges where grantee like 'clubmatch%'`);
    return rows.map(({ rule }) => rule.replace(/clubmatch_[\da-f]{8}/, 'clubmatch')).sort();
  });

async function restoreDumpAs(owner: string) {
  const sanne = await (await world.club()).member();
  const dump = await run('pg_dump', ['--format=custom', world.databaseUrl]);
  expect([dump.status, String(dump.stderr)]).toEqual([0, '']);
  const url = await databaseOf(owner);
  await run('pg_restore', ['--no-owner', `--dbname=${url}`], dump.stdout);

  const server = await serve(url);
  expect(await apiAt(server.url, sanne.token).members.me()).toMatchObject({ name: sanne.name });
  expect(await accessRules(server.services.connection)).toEqual(
    await accessRules(world.services.connection),
  );
  return url;
}

test('a second owner on one cluster migrates, and neither can read the data of the other', async () => {
  const url = await databaseOf('second');
  const sanne = await (await (await serve(url)).club()).member();
  expect(await sanne.api.members.me()).toMatchObject({ name: sanne.name });

  const first = as('second', await createPostgresDatabase(cluster.url));
  for (const other of [as('owner', url), first]) {
    expect(String((await psql(other, 'select from account')).stderr)).toContain(
      'permission denied',
    );
  }
});

test("the owner's dump is served where its roles are another owner's", async () => {
  const url = await restoreDumpAs('third');
  expect(String((await psql(as('owner', url), 'select from account')).stderr)).toContain(
    'permission denied',
  );
});

test("the owner's dump is served on a cluster that lacks its roles", async () => {
  for (const name of ['member', 'system']) {
    expect(
      (await psql(as('postgres'), `alter role clubmatch_${name} rename to gone_${name}`)).status,
    ).toBe(0);
  }
  await restoreDumpAs('fourth');
});
