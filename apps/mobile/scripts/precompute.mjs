// Works out the modules whose exports are plain data but whose imports are heavy, and prints which
// JSON file stands in for which module. metro.config.js runs it.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import * as outline from '@clubmatch/contract/outline';

const require = createRequire(import.meta.url);
const here = (path) => fileURLToPath(new URL(path, import.meta.url));

const routeFiles = fs
  .readdirSync(here('../src/app'), { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.replaceAll(sep, '/')}`)
  .sort();

const results = {
  [here('../../../packages/contract/src/outline.ts')]: outline,
  [here('../src/i18n/first-words.ts')]: require('../src/i18n/first-words.ts'),
  [here('../src/on-demand/route-files.ts')]: { routeFiles },
};

function save(module) {
  const file = here(`../.cache/precomputed/${basename(module, '.ts')}.json`);
  const json = JSON.stringify(results[module], (key, value) =>
    key === 'route' ? { method: value.method, path: value.path } : value,
  );
  // Another build may be reading it.
  if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== json) {
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(file, json);
  }
  return [module, file];
}

console.log(JSON.stringify(Object.fromEntries(Object.keys(results).map(save))));
