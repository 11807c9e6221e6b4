const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];
const REACT_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', '@expo/*'];

/** Lists, for each layer under src/, the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  screens: ['db'],
  components: ['screens', 'db'],
  hooks: ['screens', 'components'],
  stores: ['screens', 'components', 'hooks', 'navigation'],
  services: ['screens', 'components', 'hooks', 'navigation', 'theme'],
  api: ['screens', 'components', 'hooks', 'navigation', 'stores', 'services', 'db'],
  db: ['screens', 'components', 'hooks', 'navigation', 'stores', 'services'],
  analysis: ['screens', 'components', 'hooks', 'stores', 'services', 'api', 'db', 'platform'],
  utils: ['screens', 'components', 'hooks', 'navigation', 'stores', 'services', 'db'],
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: `./src/${layer}`,
  from: forbiddenLayers.map((name) => `./src/${name}`),
}));

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', '**/*.generated.ts', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './e2e'] },
            {
              target: ['./src/!(platform)/**', './src/*.tsx', './src/platform/*.ts'],
              from: './src/platform/expo',
              message: 'Only an entry point imports the Expo adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{analysis,api,db,services}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: REACT_PACKAGES }] },
  },
  prettierConfig,
]);
