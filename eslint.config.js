const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['storage', 'services', 'theme'],
  ['domain'],
].map((row) => row.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel adds 2.6 MB. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './src'], from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|lucide)' }] }],
    },
  },
]);
