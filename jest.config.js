const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' }

const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/unit/infrastructure/device/'],
  moduleNameMapper,
}

function createTimeZoneProject(timeZone) {
  return {
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: ['<rootDir>/test/unit/**/*@(month|date|metrics)*.test.ts'],
    moduleNameMapper,
  }
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/integration/**/*.test.tsx',
      '<rootDir>/test/unit/infrastructure/device/**/*.test.ts?(x)',
    ],
    testPathIgnorePatterns: platform === 'ios' ? ['.android.test'] : [],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupNativeModules.ts',
      '<rootDir>/test/support/setupOffline.ts',
      '<rootDir>/test/support/setupConsole.ts',
    ],
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@gorhom|@shopify|standard-navigation|uuid)',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The entry that Metro resolves. The worklets of the CommonJS build do not run.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  }
}

module.exports = {
  // With a cold cache, the first test of a worker also waits for Babel to transform the app.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    unitProject,
    createTimeZoneProject('America/Los_Angeles'),
    createTimeZoneProject('Pacific/Auckland'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
}
