// Settings for tests that run in plain Node. The listed packages ship only ES modules.
module.exports = {
  rootDir: require('node:path').resolve(__dirname, '..'),
  roots: ['domain', 'src', 'functions/src', 'rules', 'dev', 'test'],
  testEnvironment: 'node',
  transform: { '\\.(ts|m?js)$': '@swc/jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@noble|nanoid|p-timeout|quick-lru|d3-[^/]+|internmap)/)',
  ],
};
