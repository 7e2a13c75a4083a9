const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setUp.js',
    '<rootDir>/test/failOnConsole.js',
  ],
  // Testing Library advances fake timers inside act(), so no test waits for a real delay.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  // These packages publish ES modules to React Native.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|react-redux|immer|react-error-boundary|standard-navigation))',
  ],
};

module.exports = {
  // With a cold cache, the first test also transforms every module that it loads.
  testTimeout: 180000,
  // `npm test` runs the end-to-end tests on the other cores.
  maxWorkers: '50%',
  projects: [
    { ...sharedConfig, displayName: 'ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {
        defaultPlatform: 'android',
        platforms: ['android', 'ios', 'native'],
      },
      testMatch: [
        '<rootDir>/src/device/*.test.js',
        '<rootDir>/test/*Flows.test.js',
      ],
    },
  ],
};
