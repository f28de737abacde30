import { expect, test } from 'vitest';
import { isJunior, needsClaimCode } from './joining';

test('a member is a junior until their sixteenth birthday', () => {
  expect(isJunior('2011-01-05', '2027-01-04')).toBe(true);
  expect(isJunior('2011-01-04', '2027-01-04')).toBe(false);
  expect(isJunior(null, '2027-01-04')).toBe(false);
});

test.each([
  [{}, false, false],
  [{}, true, false],
  [{ email: 'a@example.org' }, false, false],
  [{ email: 'a@example.org' }, true, true],
  [{ isAdmin: true }, false, true],
  [{ released: true }, false, true],
  [{ birthDate: '2015-06-01' }, false, true],
])('an entry with %o, on a server with mail: %s, needs a code: %s', (entry, canMail, needed) => {
  const adult = { isAdmin: false, released: false, birthDate: '1980-01-01', email: null };
  expect(needsClaimCode({ ...adult, ...entry }, '2027-01-04', canMail)).toBe(needed);
});
