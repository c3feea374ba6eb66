module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '!.*.js',
    'dist/',
    'app/android/',
    'app/ios/',
    'app/drizzle/',
  ],
  env: { node: true, es2022: true },
  rules: {
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'no-restricted-imports': [
      'error',
      {
        name: 'lucide-react-native',
        message: 'Import icons singly: lucide-react-native/icons/NAME.',
      },
      {
        name: 'react-native',
        importNames: ['Pressable', 'TouchableOpacity'],
        message: 'Use Tappable, which ignores the second half of a double tap.',
      },
      {
        name: 'dayjs/plugin/timezone',
        message: 'It is wrong on Hermes. Use the site time helpers in domain.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            varsIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
        'max-lines': ['error', { max: 300, skipBlankLines: true }],
      },
    },
    { files: ['*.test.ts', '*.test.tsx'], rules: { 'max-lines': 'off' } },
  ],
};
