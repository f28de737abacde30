/** The fixture of the first release, and how today's replies are held against it. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { TestServer } from '../testing/test-server';
import { DIFFERENCES, UNORDERED } from './differences.testing';

export const fixture = (name: string) => join(import.meta.dirname, 'fixtures/0.1.0', name);

export const readFixture = (name: string): unknown =>
  JSON.parse(gunzipSync(readFileSync(fixture(name))).toString());

type Body = { items?: unknown[]; next?: string | null };
type Seen = { route: string; url: string; status: number; body: Body };
export type Members = Record<string, { sessionId: string; seen: Seen[] }>;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function inOrder(list: unknown[], path: string): unknown[] {
  const keyOf = (item: unknown) => JSON.stringify(item, UNORDERED[path]);
  return UNORDERED[path] ? list.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b))) : list;
}

/** Every value that was lost or changed. A new field is no difference; a new item of a list is. */
function* changes(before: unknown, after: unknown, path: string): Generator<[string, string]> {
  const differs = (what: string, ...values: unknown[]): [string, string] => [
    what,
    values.map((value) => JSON.stringify(value)).join(' became '),
  ];
  if (Array.isArray(before) && Array.isArray(after)) {
    const [old, today] = [inOrder(before, path), inOrder(after, path)];
    if (old.length !== today.length) yield differs(`${path}.length`, old.length, today.length);
    else for (const [at, item] of old.entries()) yield* changes(item, today[at], `${path}[]`);
  } else if (isObject(before) && isObject(after)) {
    for (const key of Object.keys(before))
      yield* changes(before[key], after[key], `${path}.${key}`);
  } else if (before !== after) yield differs(path, before, after);
}

async function readWhole(server: TestServer, token: string, url: string) {
  const get = (address: URL) => fetch(address, { headers: { authorization: `Bearer ${token}` } });
  const address = new URL(`${server.url}/api${url}`);
  const response = await get(address);
  const body = (await response.json()) as Body;
  while (body.next) {
    address.searchParams.set('cursor', body.next);
    const { items = [], next } = (await (await get(address)).json()) as Body;
    Object.assign(body, { items: body.items?.concat(items), next });
  }
  return { status: response.status, body };
}

/** Asks again what each member asked the release, and lists what differs without a stated reason. */
export async function unexplainedDifferences(server: TestServer, members: Members) {
  const found: string[] = [];
  for (const [member, { sessionId, seen }] of Object.entries(members)) {
    const token = await server.tokens.sign(sessionId);
    for (const { route, url, status, body } of seen) {
      const today = await readWhole(server, token, url);
      const differences =
        today.status === status
          ? changes(body, today.body, route)
          : changes(status, today.status, `${route} status`);
      for (const [path, how] of differences) {
        const line = `${member} ${path}: ${how}`;
        if (!DIFFERENCES.some(({ where }) => where.test(line))) found.push(`${line} (${url})`);
      }
    }
  }
  return found;
}
