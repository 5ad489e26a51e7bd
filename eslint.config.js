const reactNativeConfig = require('@react-native/eslint-config/flat');

const ENTRY_POINT_ONLY = ['services/native', '(\\.\\.?/)+dev'];
const UI_LAYERS = ['scenes', 'components'];
const REACT_PACKAGES = ['react', 'react-native[^/]*'];

/** Forbids source `files` to import the modules that match `modulePatterns`. */
function restrictImports(files, modulePatterns) {
  const pattern = {
    regex: `^(${modulePatterns.join('|')})(/|$)`,
    message: 'Imports run one way; see docs/architecture.md.',
  };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns: [pattern]}]},
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      '**/generated/',
      '**/build/',
      'tools/*/output/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], ENTRY_POINT_ONLY),
  restrictImports(['src/components/**'], [...ENTRY_POINT_ONLY, 'scenes']),
  restrictImports(['src/data/**'], [...ENTRY_POINT_ONLY, ...UI_LAYERS]),
  restrictImports(
    ['src/services/**'],
    [...ENTRY_POINT_ONLY, ...UI_LAYERS, 'data'],
  ),
  restrictImports(
    ['src/features/**'],
    [...ENTRY_POINT_ONLY, ...UI_LAYERS, 'data', ...REACT_PACKAGES],
  ),
];
