import type { PoolClient } from 'pg';

export interface ClientPool {
  connect(): Promise<PoolClient>;
  end(): Promise<void>;
}

/** The same face on PostgreSQL and on embedded Postgres. */
export interface Connection {
  /** The embedded pool has one client, so never ask for a second while holding the first. */
  pool: ClientPool;
  /** `onRecovered` runs after the link was down, when payloads may have been missed. */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onRecovered: () => void,
  ): Promise<void>;
  /** The role that sees every club. See `roles.ts` for why its name may differ. */
  systemRole(): string;
  /** Only for an embedded database on disk. */
  folder?: {
    /** So nearly that it takes no writes. */
    isFull(): boolean;
    /** Takes no writes until the work is done, also if there is room again before that. */
    stayingFull<T>(work: () => Promise<T>): Promise<T>;
    /** Whether a query has met a bad page or a missing file. */
    isDamaged(): boolean;
  };
  /** Reads the database's own types and roles again, after a migration may have changed them. */
  learnTypes(): Promise<void>;
  close(): Promise<void>;
}

export async function withClient<T>(
  pool: ClientPool,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** As the database's owner, for work on the tables themselves. Everything else uses a scope. */
export function inTransaction<T>(
  pool: ClientPool,
  begin: string,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  return withClient(pool, async (client) => {
    await client.query(begin);
    try {
      const result = await work(client);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => undefined);
      throw error;
    }
  });
}
