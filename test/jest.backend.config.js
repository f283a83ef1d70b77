module.exports = {
  ...require('./jest.node.config'),
  roots: ['test/backend'],
  testTimeout: 180_000,
  maxWorkers: 2,
  // The Firebase SDKs keep sockets and token-refresh timers open.
  forceExit: true,
};
