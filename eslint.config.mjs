import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_IMPORTS = ['**/test/**'];
const DEV_IMPORTS = ['@evenkeel/dev-*', '**/dev/**', ...TEST_IMPORTS];
const MOBILE_IMPORTS = ['@evenkeel/mobile', '**/mobile/**'];
const SERVER_IMPORTS = ['@evenkeel/server', '**/server/**'];
const NON_PHONE_IMPORTS = [
  ...DEV_IMPORTS,
  ...SERVER_IMPORTS,
  'react-dom',
  'react-native-web',
  'node:*',
];

function restrictImports(
  files,
  group,
  message = 'Imports run one way: test → dev → mobile, server → domain.',
) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict],
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{domain,mobile,server,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{mobile,dev/app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    // React Navigation is typed by augmenting an interface in its global namespace.
    files: ['mobile/src/navigation/routes.ts'],
    rules: {
      '@typescript-eslint/no-namespace': 'off',
      '@typescript-eslint/no-empty-object-type': 'off',
    },
  },
  restrictImports(
    ['domain/**'],
    [...DEV_IMPORTS, ...MOBILE_IMPORTS, ...SERVER_IMPORTS, 'node:*', 'react*'],
  ),
  restrictImports(['server/**'], [...DEV_IMPORTS, ...MOBILE_IMPORTS]),
  restrictImports(['mobile/src/**', 'mobile/index.tsx'], NON_PHONE_IMPORTS),
  restrictImports(['dev/**'], TEST_IMPORTS),
  {
    files: ['mobile/src/{screens,components}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/data/**'],
              allowTypeImports: true,
              message: 'Read and write data through a hook.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'crypto'] },
  },
);
