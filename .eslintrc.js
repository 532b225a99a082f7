const {readdirSync} = require('node:fs');

// A layer imports only from itself and from the tiers below it.
const LAYER_TIERS = [
  ['views'],
  ['components'],
  ['helpers'],
  ['store', 'rendering', 'i18n'],
  ['services'],
  ['domain'],
];
const SHARED_LAYERS = LAYER_TIERS.flat();

const PHONE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@sayem314/*',
  'react-native-device-info',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-navigation',
  'react-native-nitro-*',
  'react-native-vision-camera*',
];

const createZone = (layer, forbiddenLayers) => ({
  target: `./${layer}`,
  from: forbiddenLayers.filter(name => name !== layer).map(name => `./${name}`),
});

const viewDirectories = readdirSync(`${__dirname}/views`, {withFileTypes: true})
  .filter(entry => entry.isDirectory())
  .map(entry => `views/${entry.name}`);

const importZones = [
  ...viewDirectories.map(view => createZone(view, viewDirectories)),
  ...LAYER_TIERS.flatMap((tier, index) =>
    tier.map(layer =>
      createZone(layer, [
        ...LAYER_TIERS.slice(0, index + 1).flat(),
        'native',
        'dev',
        'test',
      ]),
    ),
  ),
  createZone('native', [
    'views',
    'components',
    'helpers',
    'store',
    'i18n',
    'dev',
    'test',
  ]),
  createZone('index.js', ['dev', 'test']),
  createZone('dev', ['test']),
  createZone('dev/browser', ['native']),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: importZones}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['test/**'],
      env: {browser: true, node: true, es2021: true},
      globals: {devControls: 'readonly'},
    },
    {files: ['test/unit/**'], env: {jest: true}},
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: SHARED_LAYERS.map(layer => `${layer}/**`),
      rules: {
        'no-restricted-imports': ['error', {patterns: PHONE_ONLY_PACKAGES}],
        // A worklet captures its closure when it is defined.
        '@typescript-eslint/no-use-before-define': 'error',
      },
    },
    {
      files: ['domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [...PHONE_ONLY_PACKAGES, 'react*', '@shopify/*']},
        ],
      },
    },
  ],
};
