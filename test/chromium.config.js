// Tests that drive the preview in Chromium.

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test/acceptance', '<rootDir>/test/e2e'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/support/chromium/global-setup.js',
  globalTeardown: '<rootDir>/test/support/chromium/global-teardown.js',
  // Not the app's Babel preset: it rewrites async functions to call helpers that do not exist inside page.evaluate.
  transform: { '\\.m?js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
  maxWorkers: '50%',
  testTimeout: 180_000
}
