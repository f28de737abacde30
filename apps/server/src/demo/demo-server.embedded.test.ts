import { DEMO_PATH } from '@clubmatch/contract/demo';
import { expect, onTestFinished, test } from 'vitest';
import { createDemoServer } from './demo-server';

test('the demo ignores settings that would join it to anything real', async () => {
  const real = { HOST: '0.0.0.0', DATABASE_URL: 'not an address', SMTP_URL: 'nor this' };
  // Late on the eve of a clock change, when most of what is counted from today could go wrong.
  const { server } = await createDemoServer(real, () => new Date('2028-03-25T23:50:00+01:00'));
  onTestFinished(() => server.http.close().then(() => server.services.connection.close()));

  expect(server.services.settings).toMatchObject({
    host: '127.0.0.1',
    databaseUrl: undefined,
    smtpUrl: undefined,
  });
  const guide = (await server.http.inject(DEMO_PATH)).json();
  expect(guide.members.filter((member) => member.isAdmin)).toHaveLength(1);
  expect(guide.unclaimedNumbers).toHaveLength(3);
}, 180_000);
