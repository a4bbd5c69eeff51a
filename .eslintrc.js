const forbidDirectories = (...directories) => ({
  group: directories.map(directory => `**/${directory}/**`),
  message: 'Imports point one way; see docs/architecture.md.',
});

const FORBIDDEN_IN_SOURCE = [
  {name: 'lucide-react-native', message: 'Import one icon from lucide-react-native/icons/<name>.'},
  {name: 'react-native', importNames: ['Text'], message: 'Use AppText.'},
];

const FRAMEWORKS = {
  group: ['react', 'react-*', '@react-*/**', '@reduxjs/**', 'expo*'],
  message: 'This layer is plain TypeScript.',
};

const restrictLayer = (files, forbiddenDirectories, extraPatterns = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: FORBIDDEN_IN_SOURCE,
        patterns: [forbidDirectories('dev', 'test', ...forbiddenDirectories), ...extraPatterns],
      },
    ],
  },
});

const ABOVE_REDUX = ['screens', 'components', 'hooks', 'context', 'navigation'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', '/server/', 'android/', 'ios/', '*.generated.ts'],
  env: {es2022: true},
  overrides: [
    {
      files: ['src/**/*.ts?(x)', 'dev/**/*.ts?(x)', 'modules/**/*.ts'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
      },
    },
    restrictLayer(['src/**', 'index.js'], []),
    restrictLayer(['src/components/**', 'src/hooks/**'], ['screens']),
    restrictLayer(['src/redux/**'], ABOVE_REDUX),
    restrictLayer(['src/services/**'], [...ABOVE_REDUX, 'redux']),
    restrictLayer(['src/domain/**'], [...ABOVE_REDUX, 'redux', 'services'], [FRAMEWORKS]),
    restrictLayer(['src/models/**'], [...ABOVE_REDUX, 'redux', 'services', 'domain'], [FRAMEWORKS]),
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
