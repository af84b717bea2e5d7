import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-calendar-events',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-share',
];
const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/server/**'],
  message: 'Phone code imports nothing from dev/, test/ or server/.',
};
const NATIVE_IMPORTS = {
  group: ['./**/native/*', '../**/native/*', ...NATIVE_ONLY_LIBRARIES],
  message: 'Use DeviceAdapters. Only index.ts imports src/native.',
};

// Jest and the preview run on V8, which has all of these.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_PROPERTIES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_METHODS = ['formatRange', 'formatToParts', 'groupBy', 'toSorted'];

const PHONE_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  { ignores: ['server', 'android', 'ios', 'build', '.expo', 'src/services/api/generatedApi.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { rules: { curly: ['error', 'multi-line'], eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [...PHONE_FILES, 'dev/**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, NATIVE_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_PROPERTIES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['index.ts', 'src/native/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }] },
  },
);
