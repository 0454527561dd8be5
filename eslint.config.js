const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.js', 'App.jsx', '{src,modules}/**/*.{js,jsx}'];
const NODE_SAFE_FILES = ['src/{backup,database,document,domain,i18n}/**/*.js'];

const UI_LAYERS = ['assets', 'contexts', 'domain', 'i18n', 'theme'];
const HOOK_LAYERS = [...UI_LAYERS, 'components', 'constants', 'store'];
const DATA_LAYERS = ['backup', 'database', 'document'];

/** Each directory of src/, and the other directories that it may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  navigation: [...HOOK_LAYERS, 'hooks', 'features'],
  hooks: [...HOOK_LAYERS, ...DATA_LAYERS],
  components: UI_LAYERS,
  services: [...UI_LAYERS, 'components', 'document'],
  store: [...DATA_LAYERS, 'domain', 'i18n'],
  backup: ['database', 'domain', 'i18n'],
  database: ['domain'],
  document: ['domain', 'i18n'],
  i18n: ['domain'],
  theme: ['assets', 'domain'],
  constants: [],
  contexts: [],
  domain: [],
  ...Object.fromEntries(
    listFeatureLayers().map(layer => [
      layer,
      [...HOOK_LAYERS, ...DATA_LAYERS, 'hooks'],
    ]),
  ),
};

const BARREL_IMPORTS = [
  '@expo-google-fonts/inter',
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  'lucide-react-native/icons',
].map(name => ({
  name,
  message: 'Import each member from its own path: Metro bundles all of these.',
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'The app makes no network requests.';

const MEMBERS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];
const GLOBALS_MISSING_FROM_HERMES = [
  'Atomics',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'window',
  'Worker',
];
const HERMES_MESSAGE = 'Hermes does not implement it on both platforms.';

function listFeatureLayers() {
  return readdirSync(path.join(__dirname, 'src/features')).map(
    featureName => `features/${featureName}`,
  );
}

function createLayerZone([layer, allowedLayers]) {
  return {
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map(name => `./${name}`),
    message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
  };
}

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'build',
    'coverage',
    'dev/dist',
    '**/.expo',
  ]),
  expoConfig,
  {
    // Parsing the packages' own modules takes most of the time and finds nothing.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(createLayerZone),
            { target: './App.jsx', from: './src/services' },
            {
              target: ['./index.js', './App.jsx', './src', './modules'],
              from: ['./dev', './__tests__', './e2e', './scripts'],
              message: 'A release contains no development code.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...GLOBALS_MISSING_FROM_HERMES.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...MEMBERS_MISSING_FROM_HERMES.map(member => ({
          ...member,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=/^(signDisplay|notation)$/], Literal[value="narrowSymbol"]',
          message: `Intl.NumberFormat option: ${HERMES_MESSAGE}`,
        },
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(entries|keys|matchAll|values)$/]',
          message: `Iterator helper: ${HERMES_MESSAGE}`,
        },
      ],
    },
  },
  {
    files: NODE_SAFE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              regex: '^(@?react|@?expo|lucide-react)($|[-/])',
              message: 'This layer also runs in Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      '**/*.config.js',
      '{__tests__,benchmarks,e2e,scripts}/**',
      'dev/samples/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: globals.jest },
  },
]);
