import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { inSystem } from '../platform/database/scopes';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { readSettings } from '../platform/settings';
import { clubmatch, serveInOwnProcess } from '../testing/command-line';
import { openServices } from './open-services';
import { defineOperation, perform } from './operation';
import { callServer, openOperatorSocket } from './operator-socket';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'clubmatch-'));
beforeAll(() => void vi.stubEnv('DATA_DIR', DATA_DIR).stubEnv('DATABASE_URL', ''));
afterAll(() => {
  vi.unstubAllEnvs();
  rmSync(DATA_DIR, { recursive: true });
});

let ranOn: Services;
const noteInterest = defineOperation('note interest', async (services, { city, createdAt }) => {
  ranOn = services;
  if (!city) throw new Refusal('invalid_input', { fields: { city: { code: 'required' } } });
  return inSystem(services, async ({ db }) => {
    const request = { clubName: 'TV Noord', email: 'a@example.org', city, createdAt };
    await db.insertInto('interestRequest').values(request).execute();
    return db.selectFrom('interestRequest').select(['city', 'createdAt']).orderBy('city').execute();
  });
});

test('an operation gives the same answers by itself and through a running server', async () => {
  const createdAt = new Date('2027-01-04T08:00:00Z');
  const [assen, zwolle] = ['Assen', 'Zwolle'].map((city) => ({ city, createdAt }));
  expect(await noteInterest(assen)).toEqual([assen]);

  const services = await openServices(readSettings({ DATA_DIR }));
  const socket = await openOperatorSocket(DATA_DIR, (call) => perform(services, call));
  onTestFinished(() => socket.close().then(() => services.connection.close()));

  expect(await noteInterest(zwolle)).toEqual([assen, zwolle]);
  expect(ranOn).toBe(services);
  await expect(noteInterest({ city: '' })).rejects.toThrow('The city must not be empty.');
  expect(statSync(join(DATA_DIR, 'operator')).mode & 0o777).toBe(0o700);
});

test('serve takes commands, keeps a second server out, has no demo and stops cleanly', async () => {
  const server = await serveInOwnProcess({ DATA_DIR });
  onTestFinished(async () => void (await server.stop('SIGKILL')));

  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
  expect((await fetch(`${server.url}/api/demo`)).status).toBe(404);
  await expect(callServer(DATA_DIR, { name: 'juggle', input: {} })).rejects.toThrow(
    'of a release without "juggle"',
  );
  expect(await clubmatch(['serve'], { DATA_DIR, PORT: '0' })).toMatchObject({
    exitCode: 1,
    stderr: `error: Another Clubmatch process is using the database in ${DATA_DIR}.\n`,
  });
  expect(await server.stop()).toBe(0);
});

test('a bad setting names itself, without a stack trace', async () => {
  const { exitCode, stderr } = await clubmatch(['serve'], { DATA_DIR, PORT: 'eighty' });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^error: PORT must be .*\n$/);
});
