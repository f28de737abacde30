import { openBackupFile } from '../apps/server/src/platform/backup/backup-file';
import { restore } from '../apps/server/src/platform/backup/restore';
import { createTestDatabase } from '../apps/server/src/testing/database';
import { apiAt } from '../apps/server/src/testing/scenario';
import { movableClock } from '../apps/server/src/testing/test-server';
import { fixture, readFixture } from '../apps/server/src/upgrade/release.testing';
import { field } from './support/controls';
import { expect, serveDuring, test } from './support/test';

const { now, cookie, stored } = readFixture('device.json.gz');
const { members } = readFixture('seen.json.gz');
const waiting = Object.fromEntries(
  Object.entries(stored)
    .filter(([key]) => key.startsWith('outbox:'))
    .map(([, text]) => JSON.parse(text))
    .map(({ route, input }) => [route, input]),
);

test.use({
  async server({}, use) {
    const { connection } = await createTestDatabase({ empty: true });
    await restore(connection, await openBackupFile(fixture('club.backup.gz')));
    await serveDuring(use, connection, { clock: movableClock(now) });
  },
});

test('the sign-in, draft and unsent writes that release 0.1.0 left on a device are kept and sent', async ({
  server,
  open,
}) => {
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  const cookies = [{ ...cookie, domain: '127.0.0.1', path: '/api/session' }];
  const phone = await open('about:blank', {
    storageState: { cookies, origins: [{ origin: server.url, localStorage }] },
  });
  const { threadId, body } = waiting['chat.send'];

  await test.step('without signal', async () => {
    await phone.route('**/api/**', (route) => route.abort());
    await phone.goto(`/chat/${threadId}`);
    await expect(field(phone, 'Message')).toHaveValue('Volgende week weer');
    await expect(phone.getByText('Neem jij ballen mee?')).toBeVisible();
    await expect(phone.getByText(body)).toBeVisible();
  });

  await phone.unrouteAll();
  const sanne = apiAt(server.url, () => server.tokens.sign(members.sanne.sessionId));
  await expect
    .poll(async () => (await sanne.chat.messages({ id: threadId })).items.at(-1).body)
    .toBe(body);
  const { id, score } = waiting['results.report'];
  expect((await sanne.results.get({ id })).report.score).toMatchObject(score);
  const { sport, added } = waiting['availability.changeWeek'];
  const { weeks } = await sanne.availability.get();
  expect(weeks.find((week) => week.sport === sport).blocks).toEqual(expect.arrayContaining(added));
});
