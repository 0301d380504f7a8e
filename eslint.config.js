import js from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = [
  '**/*.test.{ts,tsx}',
  '**/__tests__/**',
  'server/test/**',
  'app/jest/**',
  'e2e/**',
  'faults/**',
];

// Lowest first: a domain may import only those before it.
const DOMAINS = [
  'places',
  'notifications',
  'merchants',
  'billing',
  'operations',
  'growth',
  'inbox',
  'reporting',
  'payments',
  'compliance',
  'commands',
  'alerts',
  'health',
  'team',
  'audit',
];
const SERVER_FLOORS = ['core', ...DOMAINS.map((name) => `domains/${name}`), 'start'];

const notOnHermes = 'Hermes lacks this, though Jest and Chromium have it.';
const missingOnHermes = [
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((member) => ({ ...member, message: notOnHermes }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '.data/', 'app/ios/', 'app/android/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { boundaries },
    settings: {
      'import/resolver': { node: { extensions: ['.ts'] } },
      'boundaries/elements': SERVER_FLOORS.map((type) => ({ type, pattern: `server/src/${type}` })),
    },
    rules: {
      'boundaries/no-unknown-files': 'error',
      'boundaries/dependencies': [
        'error',
        {
          default: 'allow',
          policies: SERVER_FLOORS.slice(0, -1).map((type, floor) => ({
            from: { element: { type } },
            disallow: { to: { element: { type: SERVER_FLOORS.slice(floor + 1) } } },
          })),
        },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-imports': ['error', { patterns: ['@payments-admin/app', '**/app/src/**'] }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'contract/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: notOnHermes },
        {
          selector:
            'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch|ScrollView|FlatList|WebView|Svg)$/] > JSXAttribute[name.name=/^aria-/]',
          message:
            'On a phone this does not reach the component. Use `accessibilityLabel`, or a view around it.',
        },
        {
          selector: 'JSXAttribute[name.name="adjustsFontSizeToFit"]',
          message: 'With a line height, iOS can shrink the text to 4 points. Use `Figure`.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lodash', '@expo/vector-icons'].map((name) => ({
            name,
            message: 'Import the single function or icon set: Metro bundles the whole barrel.',
          })),
          patterns: ['@payments-admin/server', '**/server/src/**'],
        },
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['app/*.js', 'app/jest/**', 'app/**/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
