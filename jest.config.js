/** Packages published only as ES modules, which Jest has to compile. */
const ESM_ONLY = [
  'p-limit',
  'yocto-queue',
  'p-retry',
  'is-network-error',
  'supercluster',
  'kdbush',
];
/** Prefixes of the packages that expect Metro to compile them. */
const FOR_METRO = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
];

const allBut = (packages) => `/node_modules/(?!${packages.join('|')})`;

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.local'],
};

const onNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts`),
  transform: { '\\.[jt]s$': '<rootDir>/test/support/esbuildTransform.js' },
  transformIgnorePatterns: [allBut(ESM_ONLY)],
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [allBut([...ESM_ONLY, ...FOR_METRO]), '/@react-native/babel-preset/'],
});

module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    onNode('domain', ['domain']),
    {
      ...onNode('server', ['rules', 'server', 'contracts']),
      setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts'],
    },
    onNode('bundles', ['bundles']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
