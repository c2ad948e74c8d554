const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['app', 'components', 'hooks', 'lib'];

const ICON_BARREL = {
  name: 'phosphor-react-native',
  allowTypeImports: true,
  message: 'Import from phosphor-react-native/src/icons/<Name>: the barrel adds 5.6 MB.',
};
const DATE_FNS_BARREL = { name: 'date-fns', message: 'Import from date-fns/<function>.' };
const UI_KITTEN = { name: '@ui-kitten/components', message: 'Use the wrapper in components/ui.' };

module.exports = defineConfig([
  { ignores: ['server', 'dist', 'android', 'ios', 'lib/api/generated', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: [...LAYERS, 'index.ts'], from: ['dev', 'tests'] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
      // These parse every imported module again, and TypeScript already checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': ['error', { paths: [ICON_BARREL, DATE_FNS_BARREL, UI_KITTEN] }],
    },
  },
  {
    files: ['components/ui/**', 'app/providers.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL, DATE_FNS_BARREL] }] },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['tests/**'],
    // Jest mock factories must use require, and Playwright fixtures call a function named `use`.
    rules: { '@typescript-eslint/no-require-imports': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
