const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const topFolders = (...names) => ({
  regex: `^(@/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Imports run one way: the app and the server use domain/, and only test/ uses dev/.',
});

const appLayers = (...names) => ({
  regex: `^(@/mobile/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  allowTypeImports: true,
  message: 'Imports run one way: screens, components and hooks, store, db and services, domain.',
});

const dateFnsBarrel = {
  regex: '^date-fns$',
  message: 'Import the one function, such as date-fns/addDays: the barrel bundles all of them.',
};
const uiPackages = {
  regex: '^(react|expo|@react-|@expo/)',
  message: 'Only the app uses React and Expo.',
};
const firebasePackages = { regex: '^@?firebase', message: 'domain/ knows nothing of Firebase.' };
const serverPackages = {
  regex: '^(firebase-admin|firebase-functions|nodemailer|node:)',
  message: 'This package does not run on a phone.',
};
const outsideTheApp = [topFolders('functions', 'scripts', 'dev', 'test'), serverPackages];

const forbid = (folders, ...patterns) => ({
  files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [dateFnsBarrel, ...patterns] },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '**/lib', '.local', 'playwright-report', 'test-results']),
  expo,
  {
    // The compiler checks these, and they parse every imported package to do it again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // Screens and phone-only packages load on first use, which takes a synchronous require.
    files: ['mobile/app/**', 'dev/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(
    ['domain'],
    topFolders('mobile', 'functions', 'scripts', 'dev', 'test'),
    uiPackages,
    firebasePackages,
  ),
  forbid(['functions'], topFolders('mobile', 'scripts', 'dev', 'test'), uiPackages),
  forbid(['scripts'], topFolders('dev', 'test')),
  forbid(['dev'], topFolders('test')),
  forbid(['mobile'], ...outsideTheApp),
  forbid(['mobile/components', 'mobile/hooks'], ...outsideTheApp, appLayers('app')),
  forbid(['mobile/store'], ...outsideTheApp, appLayers('app', 'components', 'hooks')),
  forbid(
    ['mobile/db', 'mobile/services'],
    ...outsideTheApp,
    appLayers('app', 'components', 'hooks', 'store'),
  ),
  forbid(
    ['mobile/constants', 'mobile/utils'],
    ...outsideTheApp,
    appLayers('app', 'components', 'hooks', 'store', 'db', 'services'),
  ),
]);
