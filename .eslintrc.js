const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const NATIVE_LIBRARIES = [
  '@env',
  '@maplibre/*',
  '@mhpdev/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-compass-heading',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
];
const TOOLING = ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'];
const VIEW_LAYERS = [
  '**/components/**',
  '**/ui/**',
  '**/navigation/**',
  '**/providers/**',
];
const STATE_LAYERS = ['**/redux/**', '**/notifications/**'];

/** Returns an override that forbids `importPatterns` in the source `files`. */
function restrictImports(files, importPatterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...TOOLING, ...importPatterns]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'test-results/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-void': ['error', {allowAsStatement: true}],
  },
  // For a file that matches several overrides, the last one applies.
  overrides: [
    restrictImports(['app/**', 'App.tsx'], NATIVE_LIBRARIES),
    restrictImports(
      ['app/ui/**'],
      [...NATIVE_LIBRARIES, '**/components/**', ...STATE_LAYERS],
    ),
    restrictImports(
      ['app/redux/**', 'app/notifications/**'],
      [...NATIVE_LIBRARIES, ...VIEW_LAYERS],
    ),
    restrictImports(
      ['app/services/**'],
      [...NATIVE_LIBRARIES, ...VIEW_LAYERS, ...STATE_LAYERS],
    ),
    restrictImports(
      ['app/services/native/**'],
      [...VIEW_LAYERS, ...STATE_LAYERS],
    ),
    restrictImports(
      ['app/domain/**'],
      [
        ...NATIVE_LIBRARIES,
        ...VIEW_LAYERS,
        ...STATE_LAYERS,
        '**/services/**',
        'axios',
        'react',
        'react-*',
      ],
    ),
    {
      files: ['dev/**', 'test/**', 'e2e/**', 'bench/**', 'scripts/**'],
      env: {browser: true, node: true, es2022: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
