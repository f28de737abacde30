#!/usr/bin/env node
import { existsSync } from 'node:fs';

// A checkout first installs and builds whatever is stale. A packed release has nothing to build.
if (existsSync(new URL('../scripts/build.js', import.meta.url))) {
  await import('../scripts/install.js');
  const { buildServer, buildWebApp } = await import('../scripts/build.js');
  const [command, ...rest] = process.argv.slice(2);
  await buildServer();
  if (['serve', 'demo'].includes(command) && !rest.includes('--help')) await buildWebApp();
}

await import('../apps/server/dist/cli/main.js');
