/** The embedded database has no background workers, so nothing else does this work. */
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { type ClientPool, withClient } from './pool';

// The thresholds are autovacuum's own.
const DUE = `
  select format(command, relid::regclass) as statement
  from pg_stat_user_tables join pg_class on pg_class.oid = relid, lateral (values
    ('vacuum %s', n_dead_tup > 50 + 0.2 * reltuples or n_ins_since_vacuum > 1000 + 0.2 * reltuples),
    ('analyze %s', n_mod_since_analyze > 50 + 0.1 * reltuples or reltuples < 0)
  ) as task (command, is_due)
  where is_due and schemaname = current_schema()`;

const EVERY_TABLE = `
  select format('select count(ctid) from %s', oid::regclass) as statement
  from pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace`;

/** Runs the statements that the query lists, and lets requests have their turn between them. */
async function runEach(pool: ClientPool, query: string): Promise<void> {
  const { rows } = await withClient(pool, (client) => client.query<{ statement: string }>(query));
  for (const { statement } of rows) {
    await letOthersIn();
    await withClient(pool, (client) => client.query(statement));
  }
}

/**
 * Vacuums and gathers statistics, for those tables only that have changed enough. The checkpoint
 * then lets the log be trimmed. That makes room, so it is all that is done on a full disk.
 */
export async function keepUp(pool: ClientPool, { isDiskFull = false } = {}): Promise<void> {
  await withClient(pool, (client) => client.query('select pg_stat_force_next_flush()'));
  if (!isDiskFull) await runEach(pool, DUE);
  await letOthersIn();
  await withClient(pool, (client) => client.query('checkpoint'));
}

/** Postgres checks each page that it reads, so this throws if a table is damaged. */
export const readEveryTable = (pool: ClientPool) => runEach(pool, EVERY_TABLE);
