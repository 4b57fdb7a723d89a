// Layers of src/, lowest first. A layer imports only from the layers before it.
const LAYERS = [
  'Constants',
  'Utils',
  'Api',
  'Storage',
  'Redux',
  'Hooks',
  'Components',
  'Screens',
];

const upwardImportZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: `${layer} must not import from a higher layer.`,
}));

const boundaryZones = [
  {
    target: ['./src/Screens', './src/Components', './src/Navigations'],
    from: ['./src/Api', './src/Storage', './src/Redux'],
    message: 'UI code reaches data through src/Hooks only.',
  },
  {
    target: ['./App.js', './src/!(Native)/**'],
    from: './src/Native',
    message: 'Only index.js imports native adapters.',
  },
  {
    target: ['./index.js', './App.js', './src'],
    from: ['./dev', './test', './scripts'],
    message: 'Release code must not import development code.',
  },
];

const replacedComponents = {
  name: 'react-native',
  importNames: ['Alert', 'Text', 'Pressable', 'TouchableOpacity', 'Switch'],
  message:
    'Use ConfirmDialog, AppText, Touchable or Toggle: they apply the theme and IP masking.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { zones: [...upwardImportZones, ...boundaryZones] },
    ],
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
  },
  overrides: [
    {
      files: ['App.js', 'src/**/*.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          {
            name: 'URL',
            message: "React Native's URL misparses; use src/Utils/url.js.",
          },
          { name: 'fetch', message: 'Use the injected fetch.' },
          'window',
          'document',
        ],
      },
    },
    {
      files: ['src/Screens/**', 'src/Components/**', 'src/Navigations/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: [replacedComponents, 'react-redux'] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
            message: 'Take colours from src/theme.',
          },
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/Components/AppText.js', 'src/Components/Touchable.js'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      files: ['**/*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    { files: ['test/**'], env: { jest: true, node: true, es2022: true } },
    {
      files: ['dev/**', 'test/browser/**', 'scripts/**'],
      env: { browser: true },
    },
  ],
};
