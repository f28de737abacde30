import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { findChromium, findPostgres, hasWebKit } from '../apps/server/src/testing/programs';

export interface Tally {
  passed: number;
  failed: number;
}

export interface Check {
  name: string;
  command: string;
  cwd?: string;
  /** Why this machine cannot run it. */
  missing?: string | undefined;
  /** A suite counts as its tests; anything else counts as one. */
  tally?: () => Tally;
}

export const REPORTS = resolve('.cache/reports');
const CHECKS_AT_ONCE = 2;
const workers = Math.ceil(availableParallelism() / CHECKS_AT_ONCE);

const reportOf = (name: string) => resolve(REPORTS, `${name}.json`);
const readReport = (name: string): unknown => JSON.parse(readFileSync(reportOf(name), 'utf8'));

function jestTally(name: string): Tally {
  const report = readReport(name) as { numPassedTests: number; numTotalTests: number };
  return { passed: report.numPassedTests, failed: report.numTotalTests - report.numPassedTests };
}

function playwrightTally(name: string): Tally {
  const { stats } = readReport(name) as {
    stats: { expected: number; unexpected: number; skipped: number };
  };
  return { passed: stats.expected, failed: stats.unexpected + stats.skipped };
}

function vitest(project: string) {
  return {
    command:
      `vitest run --project=${project} --maxWorkers=${workers} --reporter=dot ` +
      `--reporter=json --outputFile="${reportOf(project)}"`,
    tally: () => jestTally(project),
  };
}

const build: Check = { name: 'server and web builds', command: 'node scripts/build.js' };

const browser: Check = {
  name: 'browser tests',
  command: `playwright test --workers=${workers}`,
  missing: findChromium() ? undefined : 'Chromium was not found (install it or set CHROMIUM_BIN)',
  tally: () => playwrightTally('browser'),
};

const webkit: Check = {
  name: 'WebKit tests',
  command: 'playwright test --config e2e/webkit',
  missing: hasWebKit() ? undefined : 'WebKit was not found (install webkit2gtk-driver and xvfb)',
  tally: () => playwrightTally('webkit'),
};

const independent: Check[] = [
  { name: 'server tests on embedded Postgres', ...vitest('embedded') },
  {
    name: 'server tests on PostgreSQL',
    ...vitest('postgres'),
    missing: findPostgres()
      ? undefined
      : 'PostgreSQL was not found (install it or set POSTGRES_BIN)',
  },
  {
    name: 'app tests, iOS and Android presets',
    command: `jest --maxWorkers=${workers} --json --outputFile="${reportOf('app')}"`,
    cwd: 'apps/mobile',
    tally: () => jestTally('app'),
  },
  { name: 'lint', command: 'npm run -s lint' },
  {
    name: 'iOS and Android bundles',
    command: `expo export -p ios -p android --no-bytecode --max-workers ${workers} --output-dir .cache/native`,
    cwd: 'apps/mobile',
  },
  { name: 'types', command: 'npm run -s typecheck' },
  { name: 'unit tests', ...vitest('unit') },
  { name: 'iOS and Android configuration', command: 'tsx scripts/phone-config.ts' },
  { name: 'translations', command: 'tsx scripts/translations.ts' },
  { name: 'formatting', command: 'prettier --check --cache .' },
  { name: 'import direction', command: 'npm run -s lint:imports' },
  { name: 'dead code', command: 'knip --no-progress' },
  { name: 'database types', command: 'npm run -s db:types -- --check' },
];

/**
 * One stage after another. Within a stage the longest come first, so that short ones fill the
 * gaps. Browser tests wait on real frames and sockets, so nothing runs beside them.
 */
export const stages = [
  { checks: [build], atOnce: 1 },
  { checks: independent, atOnce: CHECKS_AT_ONCE },
  { checks: [browser, webkit], atOnce: 1 },
];
