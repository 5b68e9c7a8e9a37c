import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}', 'e2e/**', '**/*.config.{ts,mts}'];

const DEVICE_LIBRARIES = [
  'axios',
  '@react-native-community/(geolocation|netinfo)',
  '@dr.pogodin/.*',
  'react-native-(vision-camera|mmkv|keychain|permissions|maps|share|pdf|config|device-info)',
  'react-native-(nitro-.*|notify-kit|background-fetch)',
];

const NO_BARRELS = {
  selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
  message: 'Import from the file that defines it.',
};

/** Forbids `folder` to import any of our code but its own and core's. */
function sealed(folder) {
  const ours = ['app', 'server', 'dev', 'e2e', 'bench', 'scripts'];
  const tests = ['core/test', `${folder}/test`];
  return {
    target: `${folder}/src`,
    from: [...ours.filter(other => other !== folder), ...new Set(tests)],
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'data', 'app/android', 'app/ios']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-restricted-syntax': ['error', NO_BARRELS],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': 'error',
      'import-x/no-restricted-paths': ['error', { zones: ['core', 'server', 'app'].map(sealed) }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'Intl'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
    },
  },
  {
    files: ['app/src/**', 'app/App.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon by its own path: Metro would bundle them all.',
        },
      ],
    },
  },
  {
    files: ['app/src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: `^(${DEVICE_LIBRARIES.join('|')})$`, message: 'Go through a service.' },
          ],
        },
      ],
    },
  },
);
