const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Directories of src/ from the top layer to the bottom layer. Imports point downward. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'sync',
  'repositories',
  'cloud',
  'database',
  'native',
  'platform',
  'theme',
  'i18n',
  'domain',
];

/** Lower layers that a layer may not import either. */
const SKIPPED_LAYERS = {
  navigation: ['sync', 'repositories', 'cloud', 'database'],
  screens: ['sync', 'repositories', 'cloud', 'database'],
  components: ['hooks', 'services', 'sync', 'repositories', 'cloud', 'database', 'platform'],
  native: ['database'],
};

function createLayerZones(layer, layerIndex) {
  const forbiddenLayers = [...LAYERS.slice(0, layerIndex), ...(SKIPPED_LAYERS[layer] ?? [])];
  if (layerIndex < LAYERS.indexOf('native')) {
    forbiddenLayers.push('native');
  }
  return forbiddenLayers.map(forbiddenLayer => ({
    target: `./src/${layer}`,
    from: `./src/${forbiddenLayer}`,
    except: layer === 'screens' && forbiddenLayer === 'navigation' ? ['./routes.ts'] : [],
    message: `${layer}/ may not import ${forbiddenLayer}/.`,
  }));
}

const layerZones = [
  ...LAYERS.flatMap(createLayerZones),
  { target: ['./src', './functions/src', './index.js'], from: ['./dev', './test', './bench'] },
  { target: './functions/src', from: './src', except: ['./domain'] },
];

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const FIREBASE_PACKAGES = { group: ['firebase/*'], message: 'Call Firebase from cloud/.' };
const UI_PACKAGES = {
  group: ['react', 'react-native', '@tanstack/*', '@react-navigation/*'],
  message: 'This layer has no UI dependency.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', 'functions/lib/'],
  settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling'],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    { files: ['*.mjs'], parserOptions: { sourceType: 'module', ecmaVersion: 2022 } },
    {
      files: ['index.js', 'src/**', 'functions/src/**'],
      excludedFiles: TEST_FILES,
      rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['window', 'document', 'localStorage', 'Buffer'],
          ...['structuredClone', 'TextDecoder'].map(name => ({ name, message: MISSING_IN_HERMES })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy', 'formatToParts', 'RelativeTimeFormat', 'DisplayNames'].map(
            property => ({ property, message: MISSING_IN_HERMES }),
          ),
        ],
      },
    },
    {
      files: ['src/{navigation,screens,components,hooks}/**'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_PACKAGES] }] },
    },
    {
      files: ['src/{services,sync,repositories,database,domain}/**'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_PACKAGES, UI_PACKAGES] }] },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
