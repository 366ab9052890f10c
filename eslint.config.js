import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const ban = (regex, message) => ({ regex, message });

const DEV = ban('(^|/)(dev|test|bench)/|^@haatbaat/dev-', 'Stand-ins are handed in by the dev entry.');
const FRONTEND = ban('(^|/)frontend/', 'Only the app imports the app.');
const BACKEND = ban('(^|/)backend/|^firebase-(admin|functions)|^node:', 'This also runs on a phone.');
const REACT = ban('^react$', 'Services and domain code hold no React.');
const PLATFORM = ban('^(firebase|expo|react-native|@react-|@expo)', 'Domain code is pure.');
const VIEWS = ban(
  '/(screens|components|hooks|navigation|areas)/',
  'Imports run screen → hook → service → domain.',
);
const SCREENS = ban('/(screens|areas)/', 'Shared pieces do not reach into one area.');
const STORAGE = ban('^(firebase|expo-sqlite)', 'Screens and hooks go through a service.');
const DOORS = ban('/(routes|triggers)/', 'Imports run route or trigger → service → domain.');

const layer = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.{js,jsx}'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{backend,dev,test,bench,scripts}/**/*.js', '*.js', '**/*.cjs', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [
      '**/*.web.{js,jsx}',
      '{test,bench,dev/frontend,backend/lite/browser,frontend/src/console}/**/*.{js,jsx}',
    ],
    languageOptions: { globals: globals.browser },
  },
  { files: ['frontend/web/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['frontend/settings.js'], languageOptions: { globals: { process: 'readonly' } } },
  {
    files: ['test/native/**/*.{js,jsx,cjs}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['frontend/**/*.js', '**/*.jsx'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-literals': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  layer(['domain/**/*.js'], DEV, FRONTEND, BACKEND, REACT, PLATFORM),
  layer(['backend/**/*.js'], DEV, FRONTEND),
  layer(['backend/services/**/*.js'], DEV, FRONTEND, DOORS),
  layer(['frontend/**/*.{js,jsx}'], DEV, BACKEND),
  layer(['frontend/src/services/**/*.js'], DEV, BACKEND, REACT, VIEWS),
  layer(['frontend/src/{screens,navigation,console}/**/*.{js,jsx}'], DEV, BACKEND, STORAGE),
  layer(['frontend/src/{components,hooks}/**/*.{js,jsx}'], DEV, BACKEND, STORAGE, SCREENS),
];
