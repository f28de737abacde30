const publishedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@legendapp',
  '@orpc',
  '@formatjs',
  'arktype',
  'arkregex',
  '@ark/',
  'temporal-',
  'uuid',
];

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/jitless.ts', '<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${publishedAsModules.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
