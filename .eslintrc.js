module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/server/',
    '/android/',
    '/ios/',
    '/test-results/',
    '*.d.ts',
  ],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.ios.js', '.json'] } },
  },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/namespace': 'error',
    'import/no-duplicates': 'error',
    // The resolver does not read `exports`, which these packages rely on.
    'import/no-unresolved': [
      'error',
      { commonjs: true, ignore: ['/static$', '/metro-config$'] },
    ],
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', 'external', 'parent', 'sibling'],
      },
    ],
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      'window',
      'document',
      'navigator',
      'localStorage',
      'crypto',
      'Intl',
    ],
    'no-undef': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react-native/no-color-literals': 'error',
    'react-native/no-inline-styles': 'error',
    'react-native/no-unused-styles': 'error',
    'react/no-unstable-nested-components': 'error',
  },
  overrides: [
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
      rules: { 'no-console': 'off', 'no-restricted-globals': 'off' },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
