const reactNativeConfig = require('@react-native/eslint-config/flat');

// A directory may import its own layer and those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['redux'],
  ['database', 'api', 'i18n', 'theme'],
  ['services'],
  ['domain'],
];

const PHONE_ONLY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    '**/modules/*',
    '../**/native/*',
    './native/*',
  ],
  message: 'Only src/native may import a module that needs the phone.',
};

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e|benchmarks|scripts)/',
  message: 'The app must build without the development directories.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@reduxjs|axios|i18next|node:)',
  message: 'src/domain holds pure rules, without frameworks or I/O.',
};

const ICON_INDEX_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Metro keeps unused exports. Import lucide-react-native/icons/NAME.',
};

const HERMES_MESSAGE = 'Hermes does not provide this API.';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [ICON_INDEX_IMPORT],
          patterns: [DEVELOPMENT_IMPORTS, ...patterns],
        },
      ],
    },
  };
}

function getUpwardImports(layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return {
    // navigation/routes holds only types, which screens need.
    regex: `^(\\.\\./)+(${['App', ...higherDirectories].join('|')})(/(?!routes$)|$)`,
    message: 'Imports run from higher layers to lower ones only.',
  };
}

const layerConfigs = LAYERS.flatMap((directories, layerIndex) =>
  directories.map(directory =>
    restrictImports(`src/${directory}/**`, [
      PHONE_ONLY_IMPORTS,
      getUpwardImports(layerIndex),
      ...(directory === 'domain' ? [FRAMEWORK_IMPORTS] : []),
    ]),
  ),
);

module.exports = [
  {ignores: ['server/', 'ios/', 'output/', 'vendor/', 'src/api/schema.d.ts']},
  ...reactNativeConfig,
  {
    ...reactNativeConfig.find(config => config.plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  {rules: {curly: 'error', 'no-empty': 'error', 'no-nested-ternary': 'error'}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-namespace': 'error',
      // It rejects `const Dial = memo(function Dial() {})`, which names a memoized component.
      '@typescript-eslint/no-shadow': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports('src/*', [PHONE_ONLY_IMPORTS]),
  restrictImports('src/native/**', []),
  ...layerConfigs,
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {property: 'formatToParts'},
          {property: 'throwIfAborted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'AbortSignal', property: 'timeout'},
          {
            object: 'Intl',
            allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          },
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
      ],
    },
  },
];
