import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi } from '../platform/http/openapi';
import { readFixture } from './release.testing';

const routesOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} /api${path}`),
  );

test('every route of the release still exists, or the changelog names it', async () => {
  const changelog = readFileSync(new URL('../../../../CHANGELOG.md', import.meta.url), 'utf8');
  const released = routesOf(readFixture('openapi.json.gz'));
  const today = routesOf(await describeApi());
  expect(released).toContain('GET /api/agenda');
  expect(
    released.filter((route) => !today.includes(route) && !changelog.includes(`\`${route}\``)),
  ).toEqual([]);
});
