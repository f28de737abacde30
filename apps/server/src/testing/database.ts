import { type Connection, openConnection } from '../platform/database/connection';
import { connectEmbedded, startEmbedded } from '../platform/database/embedded';
import { readMigrations } from '../platform/database/migrate';
import { embeddedImage } from './embedded-image';
import { createPostgresDatabase } from './postgres-server';

export interface TestDatabase {
  connection: Connection;
  /** Only on PostgreSQL, where a second connection or process can share the database. */
  databaseUrl?: string;
}

/** A new database of the kind that the running suite is for. The caller closes the connection. */
export async function createTestDatabase({ empty = false } = {}): Promise<TestDatabase> {
  const { TEST_DATABASE, TEST_POSTGRES_URL } = process.env;
  if (TEST_DATABASE === 'postgres') {
    if (!TEST_POSTGRES_URL) throw new Error('The test PostgreSQL has not been started.');
    const databaseUrl = await createPostgresDatabase(TEST_POSTGRES_URL, { empty });
    return { connection: await openConnection({ databaseUrl }), databaseUrl };
  }
  const loadDataDir = await embeddedImage(empty ? [] : readMigrations());
  return { connection: await connectEmbedded(await startEmbedded({ loadDataDir })) };
}
