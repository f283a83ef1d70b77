import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importPlugin from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = ['index.js', 'App.tsx', 'src/**', 'domain/**', 'device/**'];

const NATIVE_ONLY_MODULES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  '@sayem314/*',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'rn-mlkit-ocr',
];

const IMPORT_ZONES = [
  {
    target: ['index.js', 'App.tsx', 'src', 'domain', 'device', 'functions', 'rules'],
    from: ['dev', 'test'],
  },
  { target: ['domain', 'functions', 'rules'], from: ['src', 'device'] },
  { target: ['App.tsx', 'src', 'domain'], from: ['device', 'functions'] },
  {
    target: ['src/screens', 'src/components', 'src/navigation'],
    from: ['src/services', 'src/storage', 'src/notifications'],
  },
  {
    target: ['src/services', 'src/storage', 'src/notifications', 'src/ports'],
    from: ['src/screens', 'src/components', 'src/navigation', 'src/hooks', 'src/context'],
  },
];

function restrictImports(group, message) {
  const paths = [
    { name: 'date-fns', message: 'Import date-fns/<function>; Metro does not tree-shake.' },
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns: [{ group, message }] }] };
}

export default typescript.config(
  { ignores: ['.dev', 'build', 'android', 'ios', 'functions/dist'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: [...PHONE_FILES, 'functions/**', 'rules/**'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    // Node and browsers provide these; Hermes does not.
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'structuredClone',
        'TextDecoder',
        'Buffer',
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(
          property => ({ object: 'Intl', property }),
        ),
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      NATIVE_ONLY_MODULES,
      'Only device/ may import native-only modules; use a port.',
    ),
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      ['react', 'react-*', '@react-*', 'firebase*', 'node:*'],
      'domain/ has no React, Firebase or I/O.',
    ),
  },
);
