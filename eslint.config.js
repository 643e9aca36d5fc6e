const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const IMPORT_RESTRICTIONS = {
  development: {
    regex: '^[./]+/(dev|test)/',
    message: 'Production code must not import from dev/ or test/.',
  },
  barrels: {
    regex: '^(date-fns|@expo/vector-icons)$',
    message: 'Import the subpath, to keep the bundle small.',
  },
  firebase: { regex: '^firebase(/|$)', message: 'Only services/ and config/ import firebase.' },
  screens: { regex: '/screens/', message: 'Imports run from screens to components, hooks and services.' },
  components: { regex: '/components/', allowTypeImports: true, message: 'Hooks must not import components.' },
  react: {
    regex: '^react$|/(components|contexts|hooks|navigation)/',
    message: 'Services contain no React code.',
  },
  app: { regex: '^[./]+/src/|^(react|expo)', message: 'Shared and server code must not import the app.' },
  server: {
    regex: '^[./]+/functions/|^firebase-',
    message: 'App and shared code must not import server code.',
  },
};

function restrictImports(files, restrictionNames) {
  const patterns = ['development', 'barrels', ...restrictionNames].map((name) => IMPORT_RESTRICTIONS[name]);
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

// A browser renders such a string, so the preview does not reveal it.
const RAW_TEXT_SYNTAX = {
  selector: 'JSXElement[openingElement.name.name!=/Text/] > JSXExpressionContainer > Literal',
  message: 'React Native renders a string only inside a Text component.',
};

module.exports = defineConfig([
  globalIgnores(['**/lib/', '**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and the import plugin parses every dependency to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf|webp)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },

  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], ['server', 'firebase']),
  restrictImports(['src/components/**/*.{ts,tsx}'], ['server', 'firebase', 'screens']),
  restrictImports(['src/hooks/**/*.{ts,tsx}'], ['server', 'firebase', 'screens', 'components']),
  restrictImports(['src/{services,config}/**/*.ts'], ['server', 'screens', 'react']),
  restrictImports(['domain/src/**/*.ts'], ['server', 'firebase', 'app']),
  restrictImports(['functions/src/**/*.ts'], ['app']),
  {
    files: ['src/**', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'A development entry point passes its stand-ins in.' },
      ],
    },
  },
  { files: ['**/*.tsx'], rules: { 'no-restricted-syntax': ['error', RAW_TEXT_SYNTAX] } },
  { files: TEST_FILES, extends: [jestPlugin.configs['flat/recommended']] },
  { files: ['test/support/**'], rules: { 'jest/no-export': 'off' } },
]);
