const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEVELOPMENT_IMPORTS = ['**/dev/**', '**/test/**', 'react-native-web'];
const SCREEN_IMPORTS = ['**/screens/**'];
const VIEW_IMPORTS = [
  ...SCREEN_IMPORTS,
  '**/components/**',
  '**/hooks/**',
  '**/navigation/**',
  'react',
  'react-native',
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {'no-restricted-imports': ['error', {patterns: [...DEVELOPMENT_IMPORTS, ...patterns]}]},
  };
}

module.exports = [
  {ignores: ['build/', 'coverage/', 'ios/', 'test-results/', 'vendor/']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['*.js', '{bench,dev,server,test}/**/*.js', '**/*.test.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/preview/**/*.js', 'test/e2e/**/*.js', 'server/**/public/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/support/**/*.js'], languageOptions: {globals: globals.jest}},
  {files: ['src/**/*.js'], rules: {'no-console': 'error'}},

  // Imports point one way: screens → components and hooks → store → parsing.
  restrictImports(['index.js', 'src/**/*.js', 'server/src/**/*.js'], []),
  restrictImports(['src/{components,hooks}/**/*.js'], SCREEN_IMPORTS),
  restrictImports(['src/store/**/*.js'], VIEW_IMPORTS),
  restrictImports(['src/parsing/**/*.js'], [...VIEW_IMPORTS, '**/store/**', '**/services/**']),
];
