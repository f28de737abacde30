// Runs every check. With --all, one that this machine cannot run fails instead of being left out.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync } from 'node:fs';
import { EXPO_ENV } from './build';
import { type Check, REPORTS, stages, type Tally } from './checks';

// Compilers make mostly short-lived objects, and spend less on collecting them with more room.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
const env = { ...EXPO_ENV, NODE_OPTIONS, NO_COLOR: '1' };

const total: Tally = { passed: 0, failed: 0 };
const failures: string[] = [];
const leftOut: string[] = [];

function tallyOf(check: Check, succeeded: boolean): Tally {
  if (!check.tally) return { passed: Number(succeeded), failed: Number(!succeeded) };
  try {
    const { passed, failed } = check.tally();
    return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
  } catch {
    // The suite stopped before it wrote its report.
    return { passed: 0, failed: 1 };
  }
}

function record(check: Check, { passed, failed }: Tally, detail: string): void {
  total.passed += passed;
  total.failed += failed;
  if (failed > 0) failures.push(check.name);
  console.log(`${failed > 0 ? 'FAIL' : 'ok  '} ${check.name}: ${detail}`);
}

async function run(check: Check): Promise<void> {
  if (check.missing) {
    if (process.argv.includes('--all')) record(check, { passed: 0, failed: 1 }, check.missing);
    else leftOut.push(`Left out the ${check.name}: ${check.missing}.`);
    return;
  }

  const started = performance.now();
  const child = spawn(check.command, { shell: true, cwd: check.cwd, env });
  const output: Buffer[] = [];
  child.stdin.end();
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => output.push(chunk));
  }
  await once(child, 'close');

  const tally = tallyOf(check, child.exitCode === 0);
  const seconds = Math.round((performance.now() - started) / 1000);
  record(check, tally, `${check.tally ? `${tally.passed + tally.failed} in ` : ''}${seconds} s`);
  if (tally.failed > 0) console.log(Buffer.concat(output).toString());
}

rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });
console.log(`Running ${stages.flatMap(({ checks }) => checks).length} checks.`);

for (const { checks, atOnce } of stages) {
  const queue = [...checks];
  await Promise.all(
    Array.from({ length: atOnce }, async () => {
      for (let check = queue.shift(); check; check = queue.shift()) await run(check);
    }),
  );
}

console.log();
for (const line of leftOut) console.log(line);
if (failures.length > 0) console.log(`Failed: ${failures.join('; ')}`);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
