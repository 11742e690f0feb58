const reactNativeConfig = require('@react-native/eslint-config/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const NATIVE_LIBRARIES =
  '^(@rnmapbox/|@notifee/|@react-native-async-storage/|@react-native-community/(geolocation|netinfo|datetimepicker)|react-native-(config|permissions))';

const BOUNDARIES = {
  development: {
    regex: '^[./]+/(dev|test|bench|scripts)/',
    message: 'Product code must not import development code.',
  },
  app: {
    regex: '^[./]+/(src/|App$)',
    message: 'The app and the server share only contracts/.',
  },
  server: {
    regex: '^([./]+/functions/|firebase-(admin|functions))',
    message: 'The app and the server share only contracts/.',
  },
  nativeDirectory: {
    regex: '^[./]+/(src/)?native/',
    message: 'Only index.js imports src/native/.',
  },
  nativeLibraries: {
    regex: NATIVE_LIBRARIES,
    message: 'Only src/native/ imports this library.',
  },
  firebase: { regex: '^firebase/', message: 'Use the Backend interface.' },
  features: {
    regex: '^[./]+/(features|runtime|navigation)/',
    message: 'src/shared/ must not import a feature.',
  },
  dateFnsIndex: {
    regex: '^date-fns(/locale)?$',
    message: 'Metro does not tree-shake; import date-fns/<function>.',
  },
};

function restrictImports(files, boundaryNames) {
  const patterns = ['development', 'dateFnsIndex', ...boundaryNames].map(
    name => BOUNDARIES[name],
  );
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['build/', 'android/', 'ios/'] },
  ...reactNativeConfig,
  { linterOptions: { noInlineConfig: true } },
  ...[
    ...typescriptConfigs.recommended,
    { rules: { '@typescript-eslint/no-non-null-assertion': 'error' } },
  ].map(config => ({ ...config, files: ['**/*.{ts,tsx,mts}'] })),
  restrictImports(['index.js', 'src/native/**'], ['server']),
  {
    ...restrictImports(
      ['App.tsx', 'src/**'],
      ['server', 'nativeDirectory', 'nativeLibraries', 'firebase'],
    ),
    ignores: ['src/native/**'],
  },
  restrictImports(
    ['src/shared/**'],
    ['server', 'nativeDirectory', 'nativeLibraries', 'features'],
  ),
  restrictImports(['functions/**'], ['app']),
  restrictImports(['contracts/**'], ['app', 'server', 'firebase']),
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] },
      ],
    },
  },
];
