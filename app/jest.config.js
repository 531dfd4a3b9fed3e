const TRANSFORMED_PACKAGES = ['lucide-react-native', 'uuid', 'standard-navigation'];

/** Screen and adapter tests run once under each platform's preset. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/{acceptance,adapters,ui}/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/support/setupLibraryMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
    testEnvironment: '<rootDir>/test/support/platformEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
  };
}

/** The app's Babel preset turns async functions into generators, which Node does not need. */
const NODE_TRANSFORM = {
  '\\.[jt]s$': [
    'babel-jest',
    {
      configFile: false,
      presets: ['@babel/preset-typescript'],
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    },
  ],
};

const logicProject = {
  transform: NODE_TRANSFORM,
  displayName: 'logic',
  testMatch: ['<rootDir>/test/{config,dev,domain,reliability,services,storage}/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
};

const browserProject = {
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/*.test.ts'],
  globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/browser/support/globalTeardown.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setupTests.ts'],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    logicProject,
    createPlatformProject('ios'),
    createPlatformProject('android'),
    browserProject,
  ],
};
