import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { expoSender } from './expo-sender';

test('a service that never finishes its answer is given up on, and the push is kept', async () => {
  const server = createServer((_, response) => response.writeHead(200).write(' '));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const settings = { expoPushUrl: `http://127.0.0.1:${server.address().port}` };
  const sender = expoSender({ settings, log: { error() {} } }, 100);

  const device = { address: 'ExponentPushToken[one]', keys: null };
  const outcomes = await sender.send([{ device, title: 'News', body: '', path: '/' }]);
  expect(outcomes).toEqual([{ status: 'retry' }]);
  await expect(sender.receipts(['one'])).rejects.toThrow('Expo did not answer in time.');
});
