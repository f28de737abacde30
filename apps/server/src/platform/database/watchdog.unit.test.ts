import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

const STUCK = {
  'blocks the thread': 'for (;;);',
  'is never given back': 'await new Promise(() => undefined);',
};

test.each(Object.entries(STUCK))('a database that %s ends the process', async (_, getStuck) => {
  const program = `
    const { watchDatabase } = await import(process.argv[1]);
    const query = async () => { ${getStuck} };
    watchDatabase({ connect: async () => ({ query, release() {} }) }, 200);
    process.on('SIGTERM', () => undefined);
    setInterval(() => undefined, 1000);`;
  const module = new URL('watchdog.ts', import.meta.url).href;
  const child = spawn(process.execPath, [
    '--import=tsx',
    '--input-type=module',
    '-e',
    program,
    module,
  ]);
  const [stderr] = await Promise.all([text(child.stderr), once(child, 'close')]);
  expect(stderr).toContain('The database has not answered');
  expect(child.signalCode).toBe('SIGKILL');
});
