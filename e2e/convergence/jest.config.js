const {
  preset,
  transform,
  transformIgnorePatterns,
} = require('../../jest.config');

module.exports = {
  preset,
  transform,
  transformIgnorePatterns,
  rootDir: '../..',
  roots: ['<rootDir>/e2e/convergence'],
  testEnvironment: '<rootDir>/e2e/convergence/BackendEnvironment.mjs',
  testTimeout: 10 * 60_000,
  // The simulation advances the app's timers, so a backoff of 15 minutes takes no real time.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask'],
  },
};
