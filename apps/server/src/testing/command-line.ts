/** Runs the `clubmatch` command as an operator would: in a process of its own. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

// The bundle, as a release has it. The suites' set-up builds it.
const MAIN = fileURLToPath(new URL('../../dist/cli/main.js', import.meta.url));
const BUILD = fileURLToPath(new URL('../../../../scripts/build.js', import.meta.url));

export function buildCommand(): void {
  execFileSync(process.execPath, [BUILD, 'server'], { stdio: 'inherit' });
}

type Environment = Record<string, string | undefined>;

// Only the given settings count, so that a developer's own DATABASE_URL is never touched.
const launch = (args: string[], env: Environment) =>
  spawn(process.execPath, [MAIN, ...args], { env: { PATH: process.env.PATH, ...env } });

export async function clubmatch(args: string[], env: Environment = {}) {
  const child = launch(args, env);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** `clubmatch serve`, on a free port unless `env` names one. */
export async function serveInOwnProcess(env: Environment) {
  const child = launch(['serve'], { PORT: '0', ...env });
  const closed = once(child, 'close');
  const log: string[] = [];
  const stderr = text(child.stderr);
  const { address: url, metrics } = await new Promise<{ address: string; metrics?: string }>(
    (resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        log.push(line);
        if (line.includes('"serving"')) resolve(JSON.parse(line) as { address: string });
      });
      void stderr.then((words) => reject(new Error(words)));
    },
  );
  return {
    url,
    metrics,
    log,
    /** For a server that ends by itself. */
    ended: async () => (await closed) && { exitCode: child.exitCode, stderr: await stderr },
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
