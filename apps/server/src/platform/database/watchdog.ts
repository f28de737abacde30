import { Worker } from 'node:worker_threads';
import { type ClientPool, withClient } from './pool';

const PATIENCE_MS = 60_000;
const CHECKS = 20;

// On a thread of its own, because a query that never returns blocks the main thread, with its
// timers and signal handlers. It counts its checks, so a machine that slept is not taken for stuck.
const WATCHER = `
  const { parentPort, workerData: { checks, everyMs, lastWords } } = require('node:worker_threads');
  let missed = 0;
  parentPort.on('message', () => (missed = 0));
  setInterval(() => {
    if (++missed < checks) return;
    try {
      require('node:fs').writeSync(2, lastWords);
    } finally {
      process.kill(process.pid, 'SIGKILL');
    }
  }, everyMs);`;

/** Ends the process when the embedded database stops answering, for a service manager to restart. */
export function watchDatabase(pool: ClientPool, patienceMs = PATIENCE_MS) {
  const everyMs = patienceMs / CHECKS;
  const lastWords = `error: The database has not answered for ${patienceMs / 1000} seconds, so the server ends.\n`;
  const watcher = new Worker(WATCHER, {
    eval: true,
    execArgv: [],
    workerData: { checks: CHECKS, everyMs, lastWords },
  });
  watcher.unref();
  // Any answer counts, since one long transaction, such as a backup on a full disk, holds the only
  // client. It emits `drain` whenever its queries are done.
  let hasAnswered = false;
  const noteAnswer = () => (hasAnswered = true);
  function ask(): void {
    if (hasAnswered) watcher.postMessage('answered');
    hasAnswered = false;
    withClient(pool, (client) =>
      client.off('drain', noteAnswer).on('drain', noteAnswer).query('select'),
    ).then(noteAnswer, () => undefined);
  }
  ask();
  const asking = setInterval(ask, everyMs).unref();
  return {
    async close(): Promise<void> {
      clearInterval(asking);
      await watcher.terminate();
    },
  };
}
