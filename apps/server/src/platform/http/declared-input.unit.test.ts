import { contract } from '@clubmatch/contract';
import { expect, test } from 'vitest';
import { routes, sampleFor } from '../../testing/route-walk';
import { declaredInputOnly } from './declared-input';

function withStrayKeys(value) {
  if (Array.isArray(value)) return value.map(withStrayKeys);
  if (typeof value !== 'object' || value === null) return value;
  const fields = Object.entries(value).map(([key, field]) => [key, withStrayKeys(field)]);
  return { ...Object.fromEntries(fields), stray: true };
}

test('every route drops undeclared keys at every depth, and changes nothing else', () => {
  const strict = declaredInputOnly(contract);
  for (const route of routes.filter(({ inputSchema }) => inputSchema)) {
    const [group, name] = route.name.split('.');
    const { validate } = strict[group][name]['~orpc'].inputSchema['~standard'];
    const input = sampleFor(route, 'https://example.org', '12345678');
    expect(validate(withStrayKeys(input)), route.name).toEqual({ value: route.inputSchema(input) });
  }
});
