import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { readMigrations } from '../platform/database/migrate';

// The upgrade tests make the release's tables from these files, so they must be the release's own.
test('the migrations of release 0.1.0 are unchanged', () => {
  const released = readMigrations().filter(({ name }) => name < '200');
  const text = released.map(({ sql }) => sql.replaceAll('\r\n', '\n')).join('');
  expect(createHash('sha256').update(text).digest('hex')).toBe(
    'f67a48139f3cf926b190b41f056fc0177da8d54bb911c66fb427be21bb834361',
  );
});
