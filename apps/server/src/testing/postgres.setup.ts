import { buildCommand } from './command-line';
import { startPostgres } from './postgres-server';

export async function setup() {
  buildCommand();
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return () => postgres.stop();
}
