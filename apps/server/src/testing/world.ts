import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTestDatabase } from './database';
import {
  TEST_START,
  type TestServer,
  type TestServerOptions,
  startTestServer,
} from './test-server';

export type World = TestServer & { databaseUrl?: string };

/**
 * One server and database for a test file. Each test makes its own club and starts at the same
 * time.
 */
export function setUpWorld(options: () => TestServerOptions = () => ({})): World {
  const world = {} as World;
  beforeAll(async () => {
    const { connection, databaseUrl } = await createTestDatabase();
    Object.assign(world, await startTestServer(connection, options()), { databaseUrl });
  });
  beforeEach(() => world.clock.set(TEST_START));
  afterAll(() => world.stop());
  return world;
}
