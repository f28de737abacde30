import { hash } from 'node:crypto';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { PoolClient, QueryResult } from 'pg';
import type { ClientPool } from './pool';
import type { DB } from './schema.generated';

export type Db = Kysely<DB>;

// Statements whose text depends on the length of a list must not fill the database's memory.
const MOST_PREPARED = 600;
const MOST_PREPARED_PARAMETERS = 24;

/** Planning a query under row-level security costs more than running it, so plans are kept. */
function preparing(pool: ClientPool) {
  const names = new Map<string, string>();

  function nameOf(text: string, values: unknown[]): string | undefined {
    const worthKeeping = values.length > 0 || !text.includes(';');
    if (!worthKeeping || values.length > MOST_PREPARED_PARAMETERS) return undefined;
    if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, hash('sha1', text));
    return names.get(text);
  }

  const wrappers = new WeakMap<PoolClient, object>();
  const wrap = (client: PoolClient) => ({
    async query(text: string, values: unknown[]) {
      const result = await client.query({ name: nameOf(text, values), text, values });
      // Several statements in one round trip answer with the result of the last.
      return [result as QueryResult | QueryResult[]].flat().at(-1);
    },
    release: () => client.release(),
  });

  return {
    async connect() {
      const client = await pool.connect();
      if (!wrappers.has(client)) wrappers.set(client, wrap(client));
      return wrappers.get(client);
    },
    end: () => pool.end(),
  } as PostgresPool;
}

export function createQueryBuilder(pool: ClientPool): Db {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: preparing(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
