// Tests that drive the preview in Chromium.

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test/acceptance', '<rootDir>/test/e2e'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/support/chromium/global-setup.js',
  globalTeardown: '<rootDir>/test/support/chromium/global-teardown.js',
  transform: { '\\.m?js$': 'babel-jest' },
  maxWorkers: '50%',
  testTimeout: 180_000
}
