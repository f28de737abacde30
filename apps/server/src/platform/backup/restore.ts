import pg, { type PoolClient } from 'pg';
import { applyMissing, type Migration, readMigrations } from '../database/migrate';
import { type Connection, inTransaction, withClient } from '../database/pool';
import type { Backup, Batch } from './backup-file';
import { dropEverything, listTables, type Table, withRulesLifted } from './catalog';

/** A server fills these by merely starting. */
const NOBODYS_DATA = ['job', 'server_secret', 'throttle', 'trusted_time'];

const id = pg.escapeIdentifier;

export function holdsData(connection: Connection): Promise<boolean> {
  return inTransaction(connection.pool, 'begin read only', async (client) => {
    const tables = (await listTables(client)).filter(({ name }) => !NOBODYS_DATA.includes(name));
    if (tables.length === 0) return false;
    await client.query(`set local role ${id(connection.systemRole())}`);
    const anyRow = tables.map(({ name }) => `exists (select from ${id(name)})`).join(' or ');
    return (await client.query(`select where ${anyRow}`)).rowCount === 1;
  });
}

/** On PostgreSQL, where no lock on a folder says so. A server always has its listening link open. */
export async function isUsedByOthers({ pool }: Connection): Promise<boolean> {
  const { rowCount } = await withClient(pool, (client) =>
    client.query(`select from pg_stat_activity where datname = current_database()
      and application_name = current_setting('application_name') and pid <> pg_backend_pid()`),
  );
  return Boolean(rowCount);
}

async function insert(client: PoolClient, tables: Table[], { table, columns, rows }: Batch) {
  const known = tables.find(({ name }) => name === table)?.columns;
  const values = columns.map((column, place) => {
    const type = known?.find(({ name }) => name === column)?.type;
    if (!type) throw new Error(`The backup has ${table}.${column}, which this release lacks.`);
    return `(cells ->> ${place})::${type}`;
  });
  await client.query(
    `insert into ${id(table)} (${columns.map(id).join(', ')}) overriding system value
    select ${values.join(', ')} from jsonb_array_elements($1) cells`,
    [JSON.stringify(rows)],
  );
}

interface Options {
  migrations?: Migration[];
  onProgress?: (rows: number) => void;
}

/**
 * Replaces the whole database in one transaction. The tables are made as they were when the backup
 * was taken, and upgraded afterwards, so a backup from an earlier release fits too.
 */
export async function restore(
  connection: Connection,
  backup: Backup,
  { migrations = readMigrations(), onProgress }: Options = {},
): Promise<void> {
  const atTheTime = migrations.filter(({ name }) => backup.migrations.includes(name));
  if (atTheTime.length < backup.migrations.length) {
    throw new Error('This backup is from a newer release of Clubmatch. Nothing was changed.');
  }

  await inTransaction(connection.pool, 'begin', async (client) => {
    await applyMissing(client, migrations);
    await dropEverything(client);
    await applyMissing(client, atTheTime);
    const tables = await listTables(client);
    await withRulesLifted(client, async () => {
      await client.query(`truncate ${tables.map(({ name }) => id(name)).join(', ')}`);
      let rows = 0;
      for await (const batch of backup.batches()) {
        await insert(client, tables, batch);
        onProgress?.((rows += batch.rows.length));
      }
      await client.query(`analyze ${tables.map(({ name }) => id(name)).join(', ')}`);
    });
    for (const [name, value] of Object.entries(backup.sequences)) {
      await client.query('select setval($1, $2)', [id(name), value]);
    }
    await applyMissing(client, migrations);
  });
  await connection.learnTypes();
}
