import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const devImports = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'src/ must not import dev/ or tests/. Pass the dependency in from an entry point.',
};

const infrastructureImports = {
  group: ['typeorm', 'pg', 'express', '**/database/**', '**/http/**'],
  message: 'Speech and text analysis are functions from data to data.',
};

export default defineConfig(
  globalIgnores(['dist/', '.models/', '.data/']),
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['src/transcription/**', 'src/summarization/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, infrastructureImports] }],
    },
  },
  {
    // The TypeORM CLI writes these files.
    files: ['src/database/migrations/**'],
    rules: { '@typescript-eslint/consistent-type-imports': 'off' },
  },
  {
    files: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  }
);
