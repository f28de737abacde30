import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { FEED_LIMITS, FILE_LIMITS } from '@clubmatch/domain/imports';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { download } from './download';
import { startBookingSystem } from './testing';

const ALLOWED = ['127.0.0.1'];
const failure = (code: string) => ({ failure: { code } });

let system: Awaited<ReturnType<typeof startBookingSystem>>;
beforeEach(async () => void (system = await startBookingSystem()));
afterEach(() => {
  vi.useRealTimers();
  system.stop();
});

test('an address that is not public is never contacted, by number or by name', async () => {
  for (const url of [system.url, system.url.replace('127.0.0.1', 'localhost')]) {
    expect(await download(url, [])).toMatchObject(failure('feed_address_refused'));
  }
  expect(system.requests).toBe(0);
});

test('nor is one that a redirect leads to', async () => {
  const inside = await startBookingSystem('127.0.0.2');
  onTestFinished(() => inside.stop());
  system.answer = (_, response) => response.writeHead(302, { location: inside.url }).end();
  expect(await download(system.url, ALLOWED)).toMatchObject(failure('feed_address_refused'));
  expect([system.requests, inside.requests]).toEqual([1, 0]);
  expect(await download(system.url, ['127.0.0.0/8'])).toEqual({ bytes: Buffer.from('[]') });
});

test('redirects end', async () => {
  system.answer = (_, response) => response.writeHead(301, { location: '/again' }).end();
  expect(await download(system.url, ALLOWED)).toMatchObject(failure('feed_redirects'));
});

test('an answer that is cut short, or too large, is not used', async () => {
  system.answer = (_, response) =>
    response.writeHead(200, { 'content-length': 99 }).write('[]', () => response.socket?.end());
  expect(await download(system.url, ALLOWED)).toMatchObject(failure('feed_cut_short'));
  system.serve(' '.repeat(FILE_LIMITS.bytes + 1));
  expect(await download(system.url, ALLOWED)).toMatchObject(failure('file_too_large'));
});

test('a gzip-coded answer is unpacked, within the same limits', async () => {
  const serve = (body: Buffer) => {
    system.answer = (_, reply) => reply.writeHead(200, { 'content-encoding': 'gzip' }).end(body);
    return download(system.url, ALLOWED);
  };
  expect(await serve(gzipSync('[]'))).toEqual({ bytes: Buffer.from('[]') });
  expect(await serve(gzipSync('[]').subarray(0, -6))).toMatchObject(failure('feed_cut_short'));
  const huge = gzipSync(' '.repeat(FILE_LIMITS.bytes + 1));
  expect(await serve(huge)).toMatchObject(failure('file_too_large'));
});

test.each(['before', 'during'])('a feed that hangs %s its answer is given up on', async (when) => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  system.answer = (_, response) => when === 'during' && response.write('[');
  const hanging = download(system.url, ALLOWED);
  await once(system.server, 'request');
  await vi.advanceTimersByTimeAsync(FEED_LIMITS.seconds * 1000);
  expect(await hanging).toMatchObject(failure('feed_timeout'));
});
