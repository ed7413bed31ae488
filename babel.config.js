module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The app and the native share targets run the same .sql resources.
    ['babel-plugin-inline-import', { extensions: ['.sql'] }],
    'react-native-worklets/plugin'
  ],
  env: {
    // Jest runs CommonJS, and music-metadata loads its parsers with import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] }
  }
}
