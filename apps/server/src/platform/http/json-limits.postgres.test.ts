import { expect, test } from 'vitest';
import { setUpWorld } from '../../testing/world';
import { JSON_LIMITS } from './json-limits';

const world = setUpWorld();
const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

async function send(body: string) {
  const { token } = await (await world.club()).member();
  const reply = await fetch(`${world.url}/api/me/photo`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${await token()}` },
    body,
  });
  return reply.json();
}

test.each([
  ['nesting', `{"content": ${nested(30_000)}}`],
  ['nesting', `{"a\\\\": ${nested(2_500_000)}}`],
  ['values', `[${'[[]],'.repeat(1_000_000)}1]`],
])('a body past the limit on %s is refused by name', async (limit, body) => {
  expect(await send(body)).toMatchObject({
    code: 'too_large',
    data: { values: { [limit]: JSON_LIMITS[limit] } },
  });
});

test('brackets inside a text do not count', async () => {
  const body = JSON.stringify({ content: 1, note: `"${'['.repeat(100)}` });
  expect(await send(body)).toMatchObject({ code: 'invalid_input' });
});
