// Tests that run in Node. test/chromium.config.js configures those that drive the preview.

const UNCOMPILED_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  'react-router-native',
  '@dr.pogodin',
  '@sayem314',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  '@noble/hashes',
  '@exodus/bytes',
  '@zip.js',
  'marked',
  'ass-compiler',
  'iso-639-2',
  'music-metadata',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'file-type',
  '@tokenizer',
  '@borewit',
  'win-guid',
  'media-typer',
  'content-type'
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/unit', '<rootDir>/test/integration'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  testTimeout: 180_000,
  // Also keeps the suites out of the main process on a machine with two cores, where their memory would add up.
  workerIdleMemoryLimit: '1500MB',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`]
}
