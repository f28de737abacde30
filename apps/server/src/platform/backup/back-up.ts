import pg, { type PoolClient } from 'pg';
import { appliedMigrations } from '../database/migrate';
import { inTransaction } from '../database/pool';
import type { Services } from '../services';
import { type Batch, FORMAT, type Heading, writeBackupFile } from './backup-file';
import { listSequences, listTables, type Table } from './catalog';

// Photos make some rows a thousand times larger than others.
const rowsAtOnce = ({ columns }: Table) =>
  columns.some(({ type }) => type === 'bytea') ? 100 : 2_000;

async function* batchesOf(client: PoolClient, table: Table): AsyncGenerator<Batch> {
  const columns = table.columns.map(({ name }) => name);
  const asText = columns.map((name) => `${pg.escapeIdentifier(name)}::text`).join(', ');
  await client.query(
    `declare copying no scroll cursor for select ${asText} from ${pg.escapeIdentifier(table.name)}`,
  );
  for (;;) {
    const text = `fetch ${rowsAtOnce(table)} from copying`;
    const { rows } = await client.query<Batch['rows'][number]>({ text, rowMode: 'array' });
    if (rows.length === 0) break;
    yield { table: table.name, columns, rows };
  }
  await client.query('close copying');
}

/** Writes one snapshot of the whole database, and returns how many rows that was. */
export function backUp({ connection, now }: Services, file: string): Promise<number> {
  const begin = 'begin isolation level repeatable read read only';
  return inTransaction(connection.pool, begin, async (client) => {
    const migrations = await appliedMigrations(client);
    if (migrations.length === 0) throw new Error('This database is empty: nothing to back up.');
    const sequences = await listSequences(client);
    const tables = await listTables(client);
    await client.query('set local role clubmatch_system');

    let rows = 0;
    async function* lines(): AsyncGenerator<Heading | Batch> {
      yield { format: FORMAT, takenAt: now().toISOString(), migrations, sequences };
      for (const table of tables) {
        for await (const batch of batchesOf(client, table)) {
          rows += batch.rows.length;
          yield batch;
        }
      }
    }
    await writeBackupFile(file, lines());
    return rows;
  });
}
