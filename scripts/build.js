// Plain JavaScript, so that the clubmatch command can run it without a compiler. Progress goes to
// stderr, because a command's own output may be JSON.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const root = fileURLToPath(new URL('..', import.meta.url));
const dist = join(root, 'apps/server/dist');

const SHARED_SOURCES = ['package-lock.json', 'scripts/build.js', 'packages'];
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;
const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;

export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const EXPO = createRequire(join(root, 'apps/mobile/')).resolve('expo/bin/cli');

/** @returns {string[]} */
function filesIn(/** @type {string} */ path, skip = /^$/) {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .filter((name) => !skip.test(name))
    .flatMap((name) => filesIn(join(path, name), skip));
}

/**
 * Builds `dist/NAME` beside its place and swaps it in, unless it was built from these very sources.
 * @param {string} name
 * @param {string[]} sources
 * @param {(folder: string) => Promise<unknown>} build
 */
async function whenStale(name, sources, build) {
  const hash = createHash('sha256');
  for (const source of sources) {
    for (const file of filesIn(join(root, source), NOT_SOURCE)) {
      hash.update(file.slice(root.length)).update(fs.readFileSync(file));
    }
  }
  const fingerprint = hash.digest('hex');
  const folder = join(dist, name);
  const stamp = `${folder}.fingerprint`;
  const isCurrent = () =>
    [folder, stamp].every(fs.existsSync) && fs.readFileSync(stamp, 'utf8') === fingerprint;
  if (isCurrent()) return;

  const draft = `${folder}.${process.pid}`;
  try {
    await build(draft);
    // Another command may have built the same thing meanwhile, and be running from it.
    if (isCurrent()) return;
    fs.rmSync(folder, { recursive: true, force: true });
    fs.renameSync(draft, folder);
    fs.writeFileSync(stamp, fingerprint);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
}

/**
 * @param {string} main
 * @param {string} outdir
 */
export async function bundleServer(main, outdir) {
  const { build } = await import('esbuild');
  const { dependencies } = createRequire(root)('./package.json');
  await build({
    absWorkingDir: root,
    entryPoints: [main, 'apps/server/src/**/*-process.ts'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Only what has native code or files of its own is installed beside the bundle. Everything else
    // is in it, so a release runs the very versions that were tested.
    external: Object.keys(dependencies),
    banner: {
      js: `import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`,
    },
  });
}

/** Made here, because initdb takes more memory than a small server has. See `blank-folder.ts`. */
async function zipBlankDatabase(/** @type {string} */ folder) {
  const { PGlite } = await import('@electric-sql/pglite');
  const { zipSync } = await import('fflate');
  const data = join(folder, 'data');
  fs.mkdirSync(folder, { recursive: true });
  await (await PGlite.create(data)).close();
  const entries = fs.readdirSync(data, { recursive: true, encoding: 'utf8' }).map((name) => {
    const path = join(data, name);
    return [
      name.replaceAll('\\', '/'),
      fs.statSync(path).isDirectory() ? {} : fs.readFileSync(path),
    ];
  });
  fs.writeFileSync(join(folder, 'blank.zip'), zipSync(Object.fromEntries(entries)));
  fs.rmSync(data, { recursive: true });
}

export async function buildServer() {
  await whenStale('database', ['apps/server/package.json'], zipBlankDatabase);
  await whenStale('cli', [...SHARED_SOURCES, 'apps/server/src'], (folder) =>
    bundleServer('apps/server/src/cli/main.ts', folder),
  );
}

async function precompress(/** @type {string} */ file) {
  const content = fs.readFileSync(file);
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(content));
  // Browsers only accept Brotli over HTTPS and from localhost.
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(content));
}

/**
 * Builds an Expo project for the web, into `dist/NAME`.
 * @param {string} name
 * @param {string} project
 * @param {string[]} sources Those outside the project.
 * @param {string[]} [finish] Node's arguments for a script that is given the folder afterwards.
 */
export function buildExpoProject(name, project, sources, finish) {
  function run(/** @type {string[]} */ ...args) {
    const { status, stdout, stderr } = spawnSync(process.execPath, args, {
      cwd: join(root, project),
      env: EXPO_ENV,
      encoding: 'utf8',
    });
    if (status !== 0) throw new Error(`The web app did not build:\n${stdout}${stderr}`);
  }
  return whenStale(name, [...sources, project], async (folder) => {
    console.error('Building the web app. The first time takes a minute or so…');
    run(EXPO, 'export', '--platform', 'web', '--output-dir', folder);
    if (finish) run(...finish, folder);
    const compressible = filesIn(folder).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(compressible.map(precompress));
  });
}

export const buildWebApp = () =>
  buildExpoProject('web', 'apps/mobile', SHARED_SOURCES, [
    '--import',
    'tsx',
    'scripts/web-page.mjs',
  ]);

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await buildServer();
  if (process.argv[2] !== 'server') await buildWebApp();
}
