const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING = ['dev', 'tests', 'benchmarks'];

/** Maps each production directory to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  'index.ts': [],
  app: ['adapters'],
  components: ['app', 'adapters'],
  hooks: ['app', 'components', 'adapters'],
  contexts: ['app', 'components', 'hooks', 'adapters'],
  store: ['app', 'components', 'hooks', 'adapters'],
  adapters: ['app', 'components', 'hooks', 'store'],
  lib: ['app', 'components', 'hooks', 'contexts', 'store', 'adapters'],
  constants: ['app', 'components', 'hooks', 'contexts', 'store', 'adapters', 'lib'],
};

const zones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target,
  from: [...directories, ...TOOLING],
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev', 'android', 'ios', 'server', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['lib/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|node:)', message: 'lib/ is plain TypeScript.' }] },
      ],
    },
  },
]);
