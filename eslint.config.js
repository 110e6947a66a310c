const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];
const TOOL_FILES = ['dev/**', 'bench/**', 'scripts/**', '*.config.*'];

/** Each layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['stores'],
  ['services'],
  ['lib'],
];

const DEVICE_PACKAGES = {
  regex:
    '^(expo-(?!router|font|image$|status-bar|splash-screen)|@react-native-community/|react-native-(maps|webview|image-viewing|bluetooth-classic))',
  allowTypeImports: true,
  message: 'Only adapters in services/ import device APIs.',
};
const UI_PACKAGES = {
  regex: '^(react|expo|@expo)',
  allowTypeImports: true,
  message: 'lib/ imports no React or Expo at run time.',
};
const TOOL_DIRECTORIES = {
  regex: '^@/(dev|test|e2e|bench|scripts)/',
  message: 'Production code imports nothing from the development directories.',
};

const WATCH_APP = {
  regex: '^@/watch/',
  message: 'The phone app imports nothing from the watch app.',
};
const PHONE_APP = {
  regex: '^(@/(app|screens|stores)/|@/locales/(i18n|en)$|expo-router|@expo/vector-icons)',
  message:
    'The watch bundle leaves out the screens, store, strings and icon font of the phone app.',
};

const HERMES_GAPS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'formatToParts' },
].map((gap) => ({ ...gap, message: 'Hermes does not implement this API.' }));

function createLayerConfig(directory, layerIndex) {
  const patterns = [TOOL_DIRECTORIES, WATCH_APP];
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  if (upperDirectories.length > 0) {
    patterns.push({
      regex: `^@/(${upperDirectories.join('|')})/`,
      message: `${directory}/ imports only from the layers below it.`,
    });
  }
  if (directory === 'lib') patterns.push(UI_PACKAGES);
  else if (directory !== 'services') patterns.push(DEVICE_PACKAGES);
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

/** The watch app has the layers screens, stores and services, and shares lib/ with the phone. */
function createWatchLayerConfig(directory, layerIndex, directories) {
  const patterns = [TOOL_DIRECTORIES, PHONE_APP];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^(\\.\\.|@/watch)/(${directories.slice(0, layerIndex).join('|')})/`,
      message: `watch/${directory}/ imports only from the layers below it.`,
    });
  }
  if (directory !== 'services') patterns.push(DEVICE_PACKAGES);
  return {
    files: [`watch/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'ios/',
    'android/',
    'watch/android/',
    'screenshots/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript and the bundler check these, and each one parses every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOL_FILES, 'lib/design/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-properties': ['error', ...HERMES_GAPS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in lib/design/.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|message|placeholder|title)$/] > Literal',
          message: 'Text that users see belongs in locales/.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native renders a string only inside a Text element.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
      ],
    },
  },
  {
    // The factory of jest.mock() cannot use imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => createLayerConfig(directory, layerIndex)),
  ),
  ...['screens', 'stores', 'services'].map(createWatchLayerConfig),
]);
