import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import prettier from 'eslint-plugin-prettier/recommended';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A layer may import the layers after it, and those beside it.
const LAYERS = [
  ['components'],
  ['theme', 'i18n'],
  ['state'],
  ['services'],
  ['database', 'formats', 'platform'],
  ['domain'],
];

const folders = (names, message) => ({
  regex: `^(@/|(\\.\\.?/)+(src/)?)(${names.join('|')})(/|$)`,
  message,
});
const tooling = folders(['dev', 'test', 'bench', 'scripts'], 'Nothing that ships imports tooling.');
const server = folders(['server'], 'The app reaches the server through its API.');
const nativeModules = folders(['modules'], 'Only platform/ imports native modules.');
const frameworks = {
  regex: '^(react|expo|@expo|@react-native|node:)',
  message: 'Pure code runs alike on phones, in browsers and on the server.',
};

const forbid = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layerRules = LAYERS.flatMap((layer, depth) =>
  layer.map((name) =>
    forbid(
      [`src/${name}/**`],
      [
        tooling,
        server,
        folders(['app', ...LAYERS.slice(0, depth).flat()], `${name}/ may not import upward.`),
        ...(name === 'platform' ? [] : [nativeModules]),
        ...(name === 'domain' || name === 'formats' ? [frameworks] : []),
      ],
    ),
  ),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strict,
  prettier,
  {
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: ['{app,src,dev}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['{app,src}/**'],
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it: copy, then sort.' },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(sub)?title',
              'body',
              'hint',
              'message',
              'placeholder',
              '(aria-)?label',
              'accessibility(Label|Hint)',
            ],
          },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  layerRules,
  forbid(['index.ts', 'app/**', 'src/*'], [tooling, server, nativeModules]),
  forbid(
    ['server/**'],
    [
      tooling,
      { regex: '^(@/|(\\.\\./)+src/)(?!domain/)', message: 'The server shares domain/ alone.' },
    ],
  ),
);
