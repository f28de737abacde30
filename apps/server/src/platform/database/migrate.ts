import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { PoolClient } from 'pg';
import { MIGRATIONS_FOLDER } from '../installation';
import { type Connection, inTransaction } from './pool';
import { choosePrefix, prefixInUse, restoreAccess, withRoles } from './roles';

export interface Migration {
  name: string;
  sql: string;
}

export class NewerDatabaseError extends Error {
  constructor(unknown: string[]) {
    super(
      `This database was last used by a newer release of Clubmatch (it has ${unknown.join(', ')}). ` +
        'Nothing was changed. Run that release or a later one.',
    );
    this.name = 'NewerDatabaseError';
  }
}

export function readMigrations(): Migration[] {
  return readdirSync(MIGRATIONS_FOLDER)
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => ({ name, sql: readFileSync(join(MIGRATIONS_FOLDER, name), 'utf8') }));
}

export async function appliedMigrations(client: PoolClient): Promise<string[]> {
  const { rowCount } = await client.query(`select where to_regclass('migration') is not null`);
  if (!rowCount) return [];
  const { rows } = await client.query<{ name: string }>('select name from migration order by name');
  return rows.map((row) => row.name);
}

/** Inside a transaction. Processes that start together take turns. */
export async function applyMissing(client: PoolClient, migrations: Migration[]): Promise<void> {
  await client.query(`select pg_advisory_xact_lock(hashtext('clubmatch migrations'))`);
  const applied = await appliedMigrations(client);
  // Not otherwise, so that a database with nothing to migrate also opens while it takes no writes.
  if (applied.length === 0)
    await client.query('create table if not exists migration (name text primary key)');

  const unknown = applied.filter((name) => !migrations.some((known) => known.name === name));
  if (unknown.length > 0) throw new NewerDatabaseError(unknown);

  const prefix = await choosePrefix(client);
  const done = migrations.filter(({ name }) => applied.includes(name)).map(({ sql }) => sql);
  const namesRoles = done.some((sql) => sql.includes('clubmatch_system'));
  if (namesRoles && prefix !== (await prefixInUse(client)))
    await restoreAccess(client, done, prefix);

  for (const { name, sql } of migrations.filter(({ name }) => !applied.includes(name))) {
    await client.query(withRoles(sql, prefix)).catch((cause: Error) => {
      throw new Error(`Migration ${name} failed: ${cause.message}`, { cause });
    });
    await client.query('insert into migration (name) values ($1)', [name]);
  }
}

/** One transaction for all of them: a failed upgrade leaves a database the old release can run. */
export async function migrate(
  connection: Connection,
  migrations: Migration[] = readMigrations(),
): Promise<void> {
  await inTransaction(connection.pool, 'begin', (client) => applyMissing(client, migrations));
  await connection.learnTypes();
}
