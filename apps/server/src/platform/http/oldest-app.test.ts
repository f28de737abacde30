import { APP_VERSION_HEADER } from '@clubmatch/contract/outline';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';

const world = setUpWorld(() => ({ env: { OLDEST_APP: '1.9.0' } }));

test.each([
  ['0.1.0', 426, 'app_too_old'],
  ['1.8.12', 426, 'app_too_old'],
  ['1.9.0', 401, 'signed_out'],
  ['1.10.0', 401, 'signed_out'],
  [undefined, 401, 'signed_out'],
])('a phone app of version %s is answered with %i', async (version, status, code) => {
  const headers = version ? { [APP_VERSION_HEADER]: version } : {};
  const response = await fetch(`${world.url}/api/me`, { headers });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});
