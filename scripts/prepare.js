// npm runs this before it packs a release or installs from a git address, which need the build. It
// also runs it after installing in a checkout, whose commands build what they need themselves.
import { realpathSync } from 'node:fs';

const { INIT_CWD = '.', npm_command: command = '' } = process.env;
const isInCheckout = realpathSync(INIT_CWD).startsWith(realpathSync('.'));

if (!(isInCheckout && ['install', 'ci'].includes(command))) {
  await import('./install.js');
  const { buildServer, buildWebApp } = await import('./build.js');
  await buildServer();
  await buildWebApp();
}
