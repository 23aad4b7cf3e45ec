import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const devImports = {
  group: ['**/dev/**'],
  message: 'src/ must not import dev/. Pass the dependency in from a dev entry point.',
};

const deviceLibraryImports = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-app-auth',
    'react-native-audio-record',
    'react-native-fs',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    'react-native-sound',
    '**/native/adapters/**',
  ],
  message: 'Only src/native/ imports device libraries. Use the interface in AppDependencies.',
};

export default defineConfig(
  globalIgnores(['apps/server/', '**/dist/', '**/*.generated.ts', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, deviceLibraryImports] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
    },
  },
  {
    files: ['apps/mobile/src/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['apps/mobile/tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  }
);
