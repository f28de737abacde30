import fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { largeBodiesInTurn } from './large-bodies';

test('a large body waits for the one before it, and a small one does not', async () => {
  const app = fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  let arrived = 0;
  const answers = [];
  const onRequest = [async () => void arrived++, largeBodiesInTurn(60_000)];
  app.post('/', { onRequest }, ({ body }) =>
    body === 'small' ? 'done' : new Promise((answer) => answers.push(answer)),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const send = async (body: string) => (await fetch(url, { method: 'POST', body })).text();

  const large = [1, 2].map(() => send('x'.repeat(600_000)));
  await vi.waitFor(() => expect([arrived, answers.length]).toEqual([2, 1]), 20_000);
  expect(await send('small')).toBe('done');
  expect(answers).toHaveLength(1);

  answers[0]('done');
  await vi.waitFor(() => expect(answers).toHaveLength(2), 20_000);
  answers[1]('done');
  expect(await Promise.all(large)).toEqual(['done', 'done']);
});
