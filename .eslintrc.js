const TEST_FILES = ['**/*.test.js', '**/__tests__/**'];
const UI_LAYERS = ['screens', 'fields', 'components', 'navigation', 'hooks', 'contexts'].map(
  layer => `./src/${layer}`,
);

// Each zone forbids the files in `target` to import from `from`.
const IMPORT_ZONES = [
  {
    target: ['./index.js', './src', './core', './functions'],
    from: ['./dev', './e2e', './bench'],
  },
  { target: './core', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  {
    target: ['./src/api', './src/storage', './src/store'],
    from: [...UI_LAYERS, './src/controllers', './src/services', './src/native'],
  },
  { target: ['./src/controllers', './src/services'], from: [...UI_LAYERS, './src/native'] },
  { target: [...UI_LAYERS, './src/App.js'], from: ['./src/api', './src/storage', './src/native'] },
  { target: './src/components', from: ['./src/screens', './src/fields'] },
  { target: './src/fields', from: './src/screens' },
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'i18next'],
  env: { es2022: true },
  globals: { TextEncoder: 'readonly' },
  ignorePatterns: ['dist/', '.cache/', 'android/', 'ios/', 'test-results/', '/screenshots/'],
  rules: {
    curly: 'error',
    'no-empty': 'error',
    'no-nested-ternary': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    'max-lines': ['error', 300],
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
  },
  overrides: [
    { files: ['*.mjs', '*.cjs'], parserOptions: { ecmaVersion: 'latest' } },
    {
      files: ['src/**/*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-i18next',
            importNames: ['useTranslation'],
            message: 'Use src/hooks/useTranslation.',
          },
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'accessibility(Label|Hint)',
                'aria-label',
                'hint',
                'label',
                'message',
                'placeholder',
                'subtitle',
                'title',
              ],
            },
          },
        ],
      },
    },
    {
      files: ['core/**/*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', 'firebase*', 'node:*'] }],
      },
    },
    { files: ['functions/**', 'dev/**', 'e2e/**', 'bench/**', ...TEST_FILES], env: { node: true } },
    { files: ['dev/preview/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    { files: TEST_FILES, env: { jest: true }, rules: { 'import/no-restricted-paths': 'off' } },
  ],
};
