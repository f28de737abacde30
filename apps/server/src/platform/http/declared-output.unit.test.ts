import { type } from 'arktype';
import { expect, test } from 'vitest';
import { stripping } from './declared-output';

const Named = type({ name: 'string' });
const { validate } = stripping(
  type({
    list: Named.array(),
    maybe: Named.or('null'),
    pair: [Named, 'number'],
    byKey: { '[string]': Named },
    'absent?': Named,
  }),
)['~standard'];

const replyWith = (named) => ({ list: [named], maybe: named, pair: [named, 1], byKey: { named } });

test('undeclared keys go at every depth', () => {
  const reply = { ...replyWith({ name: 'Sanne', email: 's@example.org' }), secret: 1 };
  expect(validate(reply)).toStrictEqual({ value: replyWith({ name: 'Sanne' }) });
});

test('a reply that is not what the contract says does not leave', () => {
  expect(validate(replyWith({ name: { first: 'Sanne' } }))).toHaveProperty('issues');
});

test('of a union, only the keys of the branch that fits leave', () => {
  const Verdict = type.or(
    { status: "'open' | 'closed'" },
    { status: "'taken'", by: Named },
    { status: "'several'", names: 'string[]' },
  );
  const check = stripping(Verdict)['~standard'].validate;
  const known = { by: { name: 'Sanne', email: 's@example.org' }, names: ['Sanne'] };
  expect(check({ ...known, status: 'open' })).toStrictEqual({ value: { status: 'open' } });
  expect(check({ ...known, status: 'taken' })).toStrictEqual({
    value: { status: 'taken', by: { name: 'Sanne' } },
  });
});
