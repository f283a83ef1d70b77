const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const babelConfig = require('./babel.config');

const defaultConfig = getDefaultConfig(__dirname);
const { minifierConfig } = defaultConfig.transformer;

module.exports = mergeConfig(defaultConfig, {
  // Metro's own cache key ignores babel.config.js, so a change there would reuse stale output.
  cacheVersion: JSON.stringify(babelConfig),
  transformer: {
    // Terser keeps Firebase's repeated licence comments, which the Hermes compiler discards anyway.
    minifierConfig: { ...minifierConfig, output: { ...minifierConfig.output, comments: false } },
  },
});
