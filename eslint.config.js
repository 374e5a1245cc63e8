import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const WORKSPACE_IMPORT_PATTERNS = {
  dev: '^@staulotse/(dev|preview)|^(\\.\\./)+dev/',
  mobile: '^@staulotse/mobile|^@/|^(\\.\\./)+mobile/',
  server: '^@staulotse/server|^@server/|^(\\.\\./)+server/',
};

function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
  const patterns = forbiddenWorkspaces.map((forbiddenWorkspace) => ({
    regex: WORKSPACE_IMPORT_PATTERNS[forbiddenWorkspace],
    message: `${workspace} must not import ${forbiddenWorkspace}.`,
  }));
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, ...extraPatterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.next', '**/.expo', '**/*-env.d.ts', 'test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{mobile,server,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['mobile/*.js'],
    languageOptions: { sourceType: 'commonjs' },
  },
  restrictImports(
    'core',
    ['dev', 'mobile', 'server'],
    [{ regex: '^(node:|react|expo)', message: 'core must not use I/O or React.' }],
  ),
  restrictImports('mobile', ['dev', 'server']),
  restrictImports('server', ['dev', 'mobile']),
);
