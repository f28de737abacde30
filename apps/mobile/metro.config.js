const { execFileSync } = require('node:child_process');
const { readdirSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These count on their files running in the order in which they are imported.
const inOrder = ['arktype', '@ark/schema', '@ark/util'].flatMap((name) => {
  const folder = dirname(require.resolve(name));
  return readdirSync(folder, { recursive: true }).map((file) => [join(folder, file), true]);
});

// A module runs when it is first used, not when it is imported. So a start pays for one screen.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(inOrder) },
  },
});

// In a build, the modules that scripts/precompute.mjs lists are replaced by their results.
const precomputed = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', join(__dirname, 'scripts/precompute.mjs')], {
    cwd: __dirname,
    encoding: 'utf8',
  }),
);
config.resolver.resolveRequest = (context, name, platform) => {
  const found = context.resolveRequest(context, name, platform);
  const filePath = !context.dev && precomputed[found.filePath];
  return filePath ? { type: 'sourceFile', filePath } : found;
};

module.exports = config;
