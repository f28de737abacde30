import type { PoolClient } from 'pg';
import { appliedMigrations } from '../database/migrate';
import { withSnapshot } from '../database/snapshot';
import type { Services } from '../services';
import { type Batch, FORMAT, type Heading, writeBackupFile } from './backup-file';
import { listSequences, listTables, type Table } from './catalog';

// On the embedded database a request waits for one batch. Photos are stored outside their rows'
// pages, and make those rows a thousand times larger than others.
const pagesAtOnce = ({ columns }: Table) => (columns.some(({ type }) => type === 'bytea') ? 1 : 32);

async function describe(client: PoolClient) {
  const migrations = await appliedMigrations(client);
  if (migrations.length === 0) throw new Error('This database is empty: nothing to back up.');
  return { migrations, sequences: await listSequences(client), tables: await listTables(client) };
}

/** Writes one snapshot of the whole database, and returns how many rows that was. */
export function backUp(
  { connection, now }: Services,
  file: string,
  signal?: AbortSignal,
): Promise<number> {
  return withSnapshot(connection, {
    atTheMoment: describe,
    async read({ known: { tables, ...heading }, rowsOf }) {
      let count = 0;
      async function* lines(): AsyncGenerator<Heading | Batch> {
        yield { format: FORMAT, takenAt: now().toISOString(), ...heading };
        for (const table of tables) {
          const columns = table.columns.map(({ name }) => name);
          for await (const rows of rowsOf(table.name, columns, pagesAtOnce(table))) {
            signal?.throwIfAborted();
            count += rows.length;
            yield { table: table.name, columns, rows };
          }
        }
      }
      await writeBackupFile(file, lines());
      return count;
    },
  });
}
