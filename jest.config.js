// The test projects: `node` and `faults` run plain Node code; `ios` and `android` run the app under Expo's presets.
const { availableParallelism } = require('node:os');

const aliases = { '^@core/(.*)$': '<rootDir>/packages/core/$1', '^@/(.*)$': '<rootDir>/$1' };
const esmOnly = 'jose|uuid|@mj-studio/js-util|@hyunbinseo/holidays-kr';
const outsideProject = ['/node_modules/', '<rootDir>/dist/'];

const common = {
  testEnvironment: '<rootDir>/tests/jest/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

function babelFor(caller) {
  return ['babel-jest', { caller, plugins: [require.resolve('./tests/jest/import-as-require.js')] }];
}

const inNode = {
  ...common,
  moduleNameMapper: aliases,
  transform: { '\\.[jt]sx?$': babelFor({ name: 'metro', bundler: 'jest', platform: 'web', isServer: true }) },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
};

function onPhone(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packagesToSkip, ...otherSkips] = preset.transformIgnorePatterns;
  return {
    ...preset,
    ...common,
    displayName: platform,
    testEnvironmentOptions: { platform, customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/tests/phone/**/*.test.ts?(x)', '**/*.phone.test.ts?(x)'],
    testPathIgnorePatterns: [...outsideProject, `\\.(?!${platform})(ios|android)\\.test`],
    resolver: '<rootDir>/tests/jest/resolver.js',
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
    transform: { ...preset.transform, '\\.[jt]sx?$': babelFor({ name: 'metro', bundler: 'jest', platform }) },
    transformIgnorePatterns: [packagesToSkip.replace('(?!(', `(?!(${esmOnly}|`), ...otherSkips],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
  };
}

module.exports = {
  // The first launch of the app includes compiling it.
  testTimeout: 180_000,
  // Jest would leave a core free, which on two cores is half of them.
  maxWorkers: Math.min(availableParallelism(), 6),
  // Each file of phone tests leaves its copy of React Native behind, and a worker that holds several is slow to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...inNode,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: [...outsideProject, '\\.(phone|system)\\.test\\.ts$'],
    },
    { ...inNode, displayName: 'faults', testMatch: ['**/*.system.test.ts'], testPathIgnorePatterns: outsideProject },
    onPhone('ios'),
    onPhone('android'),
  ],
};
