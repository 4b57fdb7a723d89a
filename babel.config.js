const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
