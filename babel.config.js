const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel assumes 7.0 and copies every newer helper into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  // zod needs the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
