const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'src/testing/**',
  'dev/benchmarks/**',
  'e2e/**',
  'sync-tests/**',
  'playwright.config.ts',
];

// A directory can import from its own row and from the rows below it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks', 'store'],
  ['services'],
  ['database', 'api', 'platform'],
  ['domain'],
];
const NODE_SAFE_FILES = ['src/{services,database,api,domain}/**', 'src/platform/*.ts'];
const COLOR_LITERAL = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
];

function getSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

function allowOnlyTypeImports(...patterns) {
  const typeOnlyPatterns = patterns.map((pattern) => ({ ...pattern, allowTypeImports: true }));
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns: typeOnlyPatterns }] };
}

const devZone = { target: ['./src', './index.ts'], from: './dev' };
const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: getSourcePaths(directories),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  // These files of src/navigation import no screen.
  except: ['./routes.ts', './useRootNavigation.ts'],
  message: 'Imports point from screens down to domain, never up.',
}));
const implementationZone = {
  target: getSourcePaths([...LAYERS.flat().filter((name) => name !== 'platform'), 'App.tsx']),
  from: getSourcePaths(['platform/expo', 'testing']),
  message: 'Use the PlatformServices object that the entry point passes.',
};

module.exports = defineConfig(
  globalIgnores([
    '**/.expo',
    'android',
    'ios',
    'dist',
    'dev/.data',
    'playwright-report',
    'server/.venv',
    'src/api/schema.d.ts',
    'src/database/migrations',
    'test-results',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import/no-restricted-paths': ['error', { zones: [devZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package to report what tsc already reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // These files run in Node and are never bundled.
    files: ['dev/stack/**', 'e2e/**'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An async function without await turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [devZone, implementationZone, ...layerZones] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_LITERAL}]`, message: 'Take colours from src/theme.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_UNSUPPORTED_PROPERTIES.map((name) => ({
          ...name,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/{screens,navigation,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: allowOnlyTypeImports({
      regex: '^@/(database|api)(/|$)',
      message: 'Read and write data through a hook or a service.',
    }),
  },
  {
    files: NODE_SAFE_FILES,
    ignores: TEST_FILES,
    rules: allowOnlyTypeImports({
      regex: '^@?(react|expo)',
      message: 'This layer runs in Node, without React or native modules.',
    }),
  },
);
