const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'The app must build without dev/, test/ and e2e/.',
};
const ICON_ROOT_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the root adds 1.9 MB.',
  allowTypeImports: true,
};
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Stipple makes no network calls.';
const UNSUPPORTED_INTL_APIS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];

function restrictImports(files, forbiddenPatterns) {
  const layerImports = {
    group: forbiddenPatterns,
    message: 'This import crosses a layer boundary; see docs/architecture.md.',
  };
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [ICON_ROOT_IMPORT],
          patterns: [TOOLING_IMPORTS, layerImports],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build', 'coverage'],
  rules: {
    'no-empty': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK_GLOBALS, 'downloadFile', 'uploadFiles'].map(
            property => ({ property, message: NETWORK_MESSAGE }),
          ),
          ...UNSUPPORTED_INTL_APIS.map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
      },
    },
    restrictImports(
      ['src/domain/**/*.ts'],
      [
        'react',
        'react-native*',
        '@react-native*/**',
        '**/data/**',
        '**/infrastructure/**',
        '**/presentation/**',
      ],
    ),
    restrictImports(
      ['src/data/**/*.ts'],
      [
        'react',
        'react-native*',
        '@react-native*/**',
        '**/infrastructure/**',
        '**/presentation/**',
      ],
    ),
    restrictImports(
      ['src/infrastructure/**/*.{ts,tsx}'],
      ['**/data/**', '**/presentation/**'],
    ),
    restrictImports(
      ['App.tsx', 'src/presentation/**/*.{ts,tsx}'],
      ['**/infrastructure/**'],
    ),
    { files: ['test/**'], env: { jest: true } },
  ],
};
