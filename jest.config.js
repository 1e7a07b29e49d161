const BABEL_FILES = '\\.m?[jt]sx?$';
const APP_FILES = '^(?!.*/(node_modules|test)/).*\\.tsx?$';
const ESM_ONLY = '@exodus/bytes|d3-|ensure-string|lossless-json|uuid';

const shared = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};

const nodeProject = (name) => ({
  ...shared,
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {
    [BABEL_FILES]: ['babel-jest', { caller: { name: 'metro', isServer: true, platform: 'web' } }],
  },
  transformIgnorePatterns: [`node_modules/(?!${ESM_ONLY})`],
});

function phoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    // Spread, because Jest would put a named preset's transforms before these.
    ...preset,
    ...shared,
    moduleNameMapper: { ...preset.moduleNameMapper, ...shared.moduleNameMapper },
    displayName: platform,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    transform: {
      [APP_FILES]: ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
      [BABEL_FILES]: ['babel-jest', { caller }],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
    ),
    setupFilesAfterEnv: [...shared.setupFilesAfterEnv, '<rootDir>/test/native/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    nodeProject('unit'),
    nodeProject('server'),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
