import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { serveWebApp } from './web-app';

const SCRIPT = '/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js';
const parent = mkdtempSync(join(tmpdir(), 'clubmatch-web-'));
const folder = join(parent, 'web');
const app = Fastify();

beforeAll(async () => {
  mkdirSync(dirname(join(folder, SCRIPT)), { recursive: true });
  writeFileSync(join(parent, 'beside.txt'), 'private');
  writeFileSync(join(folder, 'index.html'), '<p>Clubmatch');
  writeFileSync(join(folder, SCRIPT), 'play()');
  writeFileSync(join(folder, `${SCRIPT}.br`), brotliCompressSync('play()'));
  await serveWebApp(app, folder);
});
afterAll(() => rmSync(parent, { recursive: true }));

test.each(['/', '/match/12', '/reset?token=a.b'])('%s opens the app, never stale', async (url) => {
  const { body, headers } = await app.inject({ url, headers: { 'accept-encoding': 'br' } });
  expect([body, headers['cache-control']]).toEqual(['<p>Clubmatch', 'no-cache']);
});

test('a script is compressed for browsers that take it, and kept for good', async () => {
  const { rawPayload, headers } = await app.inject({
    url: SCRIPT,
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(rawPayload).toEqual(brotliCompressSync('play()'));
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await app.inject(SCRIPT)).body).toBe('play()');
});

test.each(['/api/nothing', '/_expo/static/js/web/old.js'])('%s is not found', async (url) => {
  expect((await app.inject(url)).statusCode).toBe(404);
});

test('nothing outside the folder is served', async () => {
  const { statusCode, body } = await app.inject('/..%2fbeside.txt');
  expect(statusCode).toBeGreaterThanOrEqual(400);
  expect(body).not.toContain('private');
});
