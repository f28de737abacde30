import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi } from '../platform/http/openapi';
import { breakingChanges } from './api-changes.testing';
import { readFixture } from './release.testing';

const released = readFixture('openapi.json.gz');
const changelog = readFileSync(new URL('../../../../CHANGELOG.md', import.meta.url), 'utf8');
const steps = changelog.slice(changelog.indexOf('### How to upgrade'));

/** A step must name the field of a reply that can hold a new value, and for all else the route. */
function hasStep(change: string) {
  const field = /reply.*\.(\w+)(?:\[\])? can be (?!absent)/.exec(change)?.[1];
  return steps.includes(`\`${field ?? change.split(' ', 2).join(' ')}\``);
}

test("the release's routes, inputs and reply fields still hold, or have an upgrade step", async () => {
  const today = await describeApi();
  expect(breakingChanges(released, today).filter((change) => !hasStep(change))).toEqual([]);

  const codes = (api) => api.components.schemas.Refusal.properties.code.enum;
  expect(codes(today)).toEqual(expect.arrayContaining(codes(released)));
});

test('the comparison notices each kind of break', () => {
  const broken = structuredClone(released);
  const json = ({ content }) => content['application/json'].schema;
  delete broken.paths['/agenda'];
  const signIn = broken.paths['/sign-in'].post;
  const [input, reply] = [json(signIn.requestBody), json(signIn.responses[200])];
  signIn.security = [{ accessToken: [] }];
  input.properties = { ...input.properties, pin: {}, device: { const: 'phone' } };
  input.properties.password.maxLength = 4;
  input.required.push('pin');
  reply.properties = { accessToken: { type: 'null' } };
  reply.required = [];

  const signInBreaks = [
    'needs a token',
    'input.pin is required',
    'input.device cannot be "browser"',
    'input.password has a lower maxLength',
    'reply.accessToken can be absent',
    'reply.accessToken can be null',
    'reply.refreshToken is gone',
  ];
  expect(breakingChanges(released, broken).sort()).toEqual(
    ['GET /api/agenda is gone', ...signInBreaks.map((what) => `POST /api/sign-in ${what}`)].sort(),
  );
});
