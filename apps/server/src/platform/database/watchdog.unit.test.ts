import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

const STUCK = {
  'blocks the thread': 'for (;;);',
  'is never given back': 'await new Promise(() => undefined);',
};

async function runWatched(steps: string) {
  const program = `
    const { watchDatabase } = await import(process.argv[1]);
    const { EventEmitter } = await import('node:events');
    const client = Object.assign(new EventEmitter(), { release() {} });
    const pool = { connect: async () => client };
    ${steps}`;
  const module = new URL('watchdog.ts', import.meta.url).href;
  const child = spawn(process.execPath, [
    '--import=tsx',
    '--input-type=module',
    '-e',
    program,
    module,
  ]);
  const [stderr] = await Promise.all([text(child.stderr), once(child, 'close')]);
  return { stderr, signal: child.signalCode };
}

test.each(Object.entries(STUCK))('a database that %s ends the process', async (_, getStuck) => {
  const { stderr, signal } = await runWatched(`
    client.query = async () => { ${getStuck} };
    watchDatabase(pool, 200);
    process.on('SIGTERM', () => undefined);
    setInterval(() => undefined, 1000);`);
  expect(stderr).toContain('The database has not answered');
  expect(signal).toBe('SIGKILL');
});

test('a long transaction that keeps getting answers does not', async () => {
  const { signal } = await runWatched(`
    client.query = () => new Promise(() => undefined);
    watchDatabase(pool, 4000);
    setInterval(() => client.emit('drain'), 50).unref();
    setTimeout(() => undefined, 6000);`);
  expect(signal).toBeNull();
}, 60_000);
