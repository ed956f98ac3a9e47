const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/**', '**/*.spec.ts', 'playwright.config.ts'];

const IMPORT_PATTERNS = {
  dev: ['@dev/*', '**/dev/**'],
  infrastructure: ['**/infrastructure/**'],
  presentation: ['**/presentation/**'],
  application: ['**/application/**'],
  platform: ['react', 'react-*', '@react-*/**', 'expo', 'expo-*', '@expo/**', 'node:*'],
};

function restrictImports(files, targets) {
  const patterns = targets.map((target) => ({
    group: IMPORT_PATTERNS[target],
    message: `${files.join(', ')} must not import ${target} modules. See docs/architecture.md.`,
  }));
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // TypeScript already checks what these rules check, and they parse every imported package to do it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['dev/testing/*.js'],
    languageOptions: { globals: { jest: 'readonly', afterEach: 'readonly', beforeEach: 'readonly' } },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts'], ['dev']),
  restrictImports(['src/presentation/**'], ['dev', 'infrastructure']),
  restrictImports(['src/infrastructure/**'], ['dev', 'presentation']),
  restrictImports(['src/application/**'], ['dev', 'infrastructure', 'presentation', 'platform']),
  restrictImports(['src/domain/**'], ['dev', 'infrastructure', 'presentation', 'application', 'platform']),
]);
