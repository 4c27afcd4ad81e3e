const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-documents/picker',
  'react-native-camera-kit',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-sqlite-storage',
];

const BASE_LAYERS = ['domain', 'config', 'utils'];

// The directories of src/ that each layer may import, besides BASE_LAYERS.
const LAYER_DEPENDENCIES = {
  navigation: ['screens', 'components', 'hooks', 'shell', 'store', 'theme'],
  screens: ['components', 'hooks', 'shell', 'store', 'theme'],
  components: ['hooks', 'shell', 'store', 'theme'],
  hooks: ['shell', 'store'],
  shell: [],
  store: ['api'],
  api: ['db', 'formats'],
  db: [],
  formats: ['theme'],
  device: ['theme'],
  theme: [],
  domain: [],
  config: [],
  utils: [],
};

function createImportRule(forbiddenLayers, forbiddenLibraries) {
  return [
    'error',
    {
      paths: [
        ...forbiddenLibraries.map(name => ({
          name,
          message: 'Only src/device imports a native library.',
        })),
        ...['date-fns', 'lucide-react-native'].map(name => ({
          name,
          message: 'Import a single module: the index doubles the bundle.',
        })),
      ],
      patterns: [
        {
          group: [...forbiddenLayers, 'dev', 'test', 'bench'].flatMap(layer => [
            `../**/${layer}`,
            `./**/${layer}`,
          ]),
          message: 'See the import direction in docs/architecture.md.',
        },
      ],
    },
  ];
}

const layerOverrides = Object.entries(LAYER_DEPENDENCIES).map(
  ([layer, dependencies]) => ({
    files: [`src/${layer}/**`],
    rules: {
      'no-restricted-imports': createImportRule(
        Object.keys(LAYER_DEPENDENCIES).filter(
          name => ![layer, ...dependencies, ...BASE_LAYERS].includes(name),
        ),
        layer === 'device' ? [] : NATIVE_LIBRARIES,
      ),
    },
  }),
);

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  globals: { TextEncoder: 'readonly' },
  ignorePatterns: ['dist', 'coverage', 'vendor', '!.*.js'],
  rules: { 'no-undef': 'error' },
  overrides: [
    ...layerOverrides,
    {
      files: ['App.js'],
      rules: {
        'no-restricted-imports': createImportRule(['device'], NATIVE_LIBRARIES),
      },
    },
    {
      files: ['./index.js'],
      rules: {
        'no-restricted-imports': createImportRule([], NATIVE_LIBRARIES),
      },
    },
    {
      files: ['src/**', 'App.js', './index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
            name,
            message: 'The app makes no network request.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'Segmenter' },
          ].map(member => ({ ...member, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['dev/**', 'test/**', 'bench/**', 'scripts/**'],
      env: { node: true },
    },
    {
      files: ['dev/**', 'test/browser/**', 'bench/screens/**'],
      env: { browser: true },
    },
    {
      files: ['test/**'],
      excludedFiles: ['test/browser/**'],
      env: { jest: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
