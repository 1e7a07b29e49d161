const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const nodeProject = (name) => ({
  displayName: name,
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', isServer: true, platform: 'web' } }],
  },
  transformIgnorePatterns: ['node_modules/(?!(@exodus/bytes|ensure-string)/)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [nodeProject('unit'), nodeProject('server')],
};
