const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Like Metro's inline requires: a test file loads only the modules that it uses.
    test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] },
  },
};
