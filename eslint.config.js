const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only from the layers after it. */
const layers = [
  'app',
  'features',
  'hooks',
  'providers',
  'services',
  'db',
  'design-system',
  'domain',
  'utils',
];
const layerZones = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));
const productionZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './tests', './e2e', './benchmarks', './scripts'],
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    'server',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productionZone, ...layerZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript makes these checks, and the rules are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
