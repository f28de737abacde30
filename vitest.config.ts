import { defineConfig } from 'vitest/config';

const SERVER = 'apps/server/src';

// Test files share their worker's modules, so the server and Postgres's WebAssembly load once.
const shared = {
  isolate: false,
  setupFiles: `${SERVER}/platform/jitless.ts`,
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

function onDatabase(name: string, exclude: string) {
  return {
    test: {
      ...shared,
      name,
      include: [`${SERVER}/**/*.test.ts`, 'soak/*.test.ts'],
      exclude: ['**/*.unit.test.ts', exclude],
      globalSetup: `${SERVER}/testing/${name}.setup.ts`,
      // No club is in this zone, so code that leans on the process's zone fails here.
      env: { TEST_DATABASE: name, TZ: 'Pacific/Chatham' },
    },
  };
}

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    projects: [
      {
        test: {
          ...shared,
          name: 'unit',
          include: ['packages/*/src/**/*.test.ts', `${SERVER}/**/*.unit.test.ts`],
        },
      },
      onDatabase('embedded', '**/*.postgres.test.ts'),
      onDatabase('postgres', '**/*.embedded.test.ts'),
    ],
  },
});
