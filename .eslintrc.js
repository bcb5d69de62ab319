const HERMES_MESSAGE = 'Hermes does not implement this; it throws on a phone.';
const DATE_FORMAT_MESSAGE =
  'Output differs between Android and iOS; use src/utils/formatters.js.';

const NATIVE_ONLY_MODULES = [
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-calendar-events',
  'react-native-encrypted-storage',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-pdf',
  'react-native-share',
];

const matchDirectories = names =>
  names.flatMap(name => [`**/../${name}`, `./${name}`]);

const NO_DEVELOPMENT_CODE = {
  group: matchDirectories(['dev', 'test']),
  message: 'The release must work with dev/ and test/ deleted.',
};
const NO_NATIVE_MODULES = {
  group: [...NATIVE_ONLY_MODULES, '**/../platform'],
  message:
    'Only src/platform/ imports native modules; use the platform object.',
};
const NO_HTTP_CLIENT = {
  group: ['axios', '**/../api'],
  message: 'Diary data stays on the device: diary modules never import api/.',
};
const NO_REACT = {
  group: ['/react', 'react-i18next', '@react-navigation/*'],
  message: 'This layer also runs headless, without React.',
};

const forbidLayers = names => ({
  group: names.map(name => `**/../${name}`),
  message: 'Imports go one way: screens, hooks, services, api/ and database/.',
});

const VIEW_LAYERS = ['screens', 'navigation', 'components'];
const REACT_LAYERS = [...VIEW_LAYERS, 'contexts', 'hooks'];
const STORAGE_LAYERS = ['api', 'database'];
const NO_AXIOS = { group: ['axios'], message: 'Only src/api/ imports axios.' };
const VIEW_PATTERNS = [forbidLayers(STORAGE_LAYERS), NO_AXIOS];
const STORAGE_PATTERNS = [
  forbidLayers([...REACT_LAYERS, 'services']),
  NO_REACT,
];

const FORBIDDEN_IMPORTS_BY_DIRECTORY = {
  screens: VIEW_PATTERNS,
  navigation: VIEW_PATTERNS,
  components: [...VIEW_PATTERNS, forbidLayers(['screens'])],
  contexts: [forbidLayers(['screens']), NO_AXIOS],
  hooks: [forbidLayers(['screens']), NO_AXIOS],
  services: [forbidLayers(REACT_LAYERS), NO_REACT, NO_AXIOS],
  api: STORAGE_PATTERNS,
  database: STORAGE_PATTERNS,
  utils: [forbidLayers([...REACT_LAYERS, 'services', ...STORAGE_LAYERS])],
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [NO_DEVELOPMENT_CODE, ...patterns] },
    ],
  },
});

// An override replaces a rule's options, so each one repeats the patterns of the wider ones.
const importOverrides = [
  restrictImports(['src/**'], [NO_NATIVE_MODULES]),
  ...Object.entries(FORBIDDEN_IMPORTS_BY_DIRECTORY).flatMap(
    ([directory, patterns]) => [
      restrictImports(
        [`src/${directory}/**`],
        [NO_NATIVE_MODULES, ...patterns],
      ),
      restrictImports(
        [`src/${directory}/**/*[dD]iary*`, `src/${directory}/**/diary/**`],
        [NO_NATIVE_MODULES, NO_HTTP_CLIENT, ...patterns],
      ),
    ],
  ),
  restrictImports(['index.js', 'src/platform/**'], []),
];

const NO_ITERATOR_HELPERS = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
  message: `Iterator helper: ${HERMES_MESSAGE}`,
};
const NO_COLOR_LITERALS = {
  selector:
    'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|(white|black)$)/i], ' +
    'TemplateElement[value.raw=/#[0-9a-f]{6}\\b|(rgb|hsl)a?\\(/i]',
  message: 'Colours come from src/theme/.',
};

const phoneRuntimeOverride = {
  files: ['index.js', 'src/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['structuredClone', 'TextDecoder', 'Temporal', 'crypto'].map(name => ({
        name,
        message: HERMES_MESSAGE,
      })),
      ...['window', 'document', 'localStorage'].map(name => ({
        name,
        message: 'A phone has no DOM.',
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'RegExp', property: 'escape' },
      ].map(member => ({ ...member, message: HERMES_MESSAGE })),
      ...[
        { property: 'toLocaleString' },
        { property: 'toLocaleDateString' },
        { property: 'toLocaleTimeString' },
        { object: 'Intl', property: 'DateTimeFormat' },
      ].map(member => ({ ...member, message: DATE_FORMAT_MESSAGE })),
    ],
    'no-restricted-syntax': ['error', NO_ITERATOR_HELPERS, NO_COLOR_LITERALS],
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/build/',
    '/coverage/',
    '/test-results/',
    '*.d.ts',
  ],
  overrides: [
    ...importOverrides,
    phoneRuntimeOverride,
    {
      files: ['src/theme/**'],
      rules: { 'no-restricted-syntax': ['error', NO_ITERATOR_HELPERS] },
    },
    {
      files: [
        '*.config.js',
        'benchmarks/**',
        'dev/**',
        'scripts/**',
        'test/**',
      ],
      env: { browser: true, node: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
