// A layer may import only from the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'sync'],
  ['services', 'database'],
  ['domain'],
];

const layerZones = layers.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
  message: 'Imports go one way; see docs/architecture.md.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'android/',
    'ios/',
    'build/',
    'server/',
    'src/services/generated/',
  ],
  settings: {'import/resolver': {typescript: true}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test', './e2e'],
            message: 'Production code must not import development code.',
          },
          {
            target: ['./src/!(platform)/**', './App.tsx'],
            from: './src/platform/native',
            message: 'Only index.js imports the native adapters.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['*.js', '*.mjs'], env: {node: true, es2022: true}},
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
  ],
};
