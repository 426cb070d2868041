import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

import words from './eslint.words.js';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**'];

/** Each layer may import only the layers after it. */
const downward = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const FEATURES = 'server/src/features';
const BOTTOM_FEATURES = ['access', 'audit', 'notifications'];

const zones = [
  ...downward('app/src', ['app', 'components', 'lib', 'theme']),
  ...downward('server/src', ['cli', 'demo', 'features', 'links', 'core']),
  {
    target: ['app/src/app', 'app/src/components'],
    from: 'app/src/lib/api/client.ts',
    message: "Call the server from a hook or function of the feature's lib folder.",
  },
  { target: 'contract', from: ['app', 'server'] },
  { target: 'app', from: 'server' },
  { target: 'server', from: 'app' },
  { target: 'server/src/demo', from: FEATURES, message: 'The demo uses the public interfaces.' },
  { target: `${FEATURES}/!(admin)/**`, from: `${FEATURES}/admin/**` },
  {
    target: BOTTOM_FEATURES.map((name) => `${FEATURES}/${name}`),
    from: FEATURES,
    except: BOTTOM_FEATURES.map((name) => `./${name}`),
  },
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'app/expo-env.d.ts'] },
  expo,
  { files: ['**/*.{ts,tsx}'], rules: typescript.configs.recommended.at(-1).rules },
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{server,bench,scripts,e2e}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['app/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'expo-router',
          importNames: ['useLocalSearchParams', 'useGlobalSearchParams'],
          message: 'It decodes twice. Use useRouteParams.',
        },
      ],
    },
  },
  words,
  {
    files: TESTS,
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
]);
