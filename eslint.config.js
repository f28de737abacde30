import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const APP = 'apps/mobile/**/*.{js,ts,tsx}';

const NOT_IN_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
];

const PURE = 'Rules are pure: pass the time, and anything else from outside, in.';

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo}/',
    '{data,test-results,playwright-report}/',
    'apps/mobile/{ios,android,expo-env.d.ts}',
    '**/*.generated.ts',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },

  {
    files: [APP],
    // Both configurations bring the TypeScript plugin, which may only be registered once.
    extends: expo.filter((config) => !config.plugins?.['@typescript-eslint']),
    // The compiler already checks that imports resolve, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },

  typescript.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  {
    // Metro's and Jest's settings are CommonJS, and Metro finds assets and optional modules by `require`.
    files: [APP, '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'].map(
          (name) => ({
            name,
            message: 'A phone lacks it. Put this in a .web twin.',
          }),
        ),
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > ' +
            ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone throws on text outside <Text>, also on a space.',
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES,
        { object: 'Date', property: 'now', message: PURE },
        { object: 'Temporal', property: 'Now', message: PURE },
        { object: 'Math', property: 'random', message: PURE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PURE },
      ],
      'no-restricted-globals': [
        'error',
        ...['console', 'crypto', 'fetch', 'performance', 'process', 'setTimeout'].map((name) => ({
          name,
          message: PURE,
        })),
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip|skipIf|runIf|todo|fixme)$/]',
          message: 'Every test runs, every time.',
        },
      ],
    },
  },
);
