const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import itself and the layers listed here.
const ALLOWED_IMPORTS = {
  'src/domain': [],
  'src/i18n': ['src/domain'],
  'src/services': ['src/domain'],
  'src/content': ['src/domain'],
  'src/state': ['src/content', 'src/services', 'src/i18n', 'src/domain'],
  'src/ui': ['src/content', 'src/services', 'src/i18n', 'src/domain'],
  'src/screens': ['src/ui', 'src/state', 'src/content', 'src/services', 'src/i18n', 'src/domain'],
  'src/app': ['src/screens', 'src/ui', 'src/state', 'src/content', 'src/services', 'src/i18n', 'src/domain'],
  content: ['src/domain'],
  server: ['src/domain'],
};
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: layer,
  from: [...Object.keys(ALLOWED_IMPORTS), ...DEVELOPMENT_DIRECTORIES].filter(
    (other) => other !== layer && !allowed.includes(other),
  ),
}));

module.exports = defineConfig([
  { ignores: ['assets/content', 'dist', 'android', 'ios', '.cache', '**/.expo', 'test-results'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // These rules parse every imported package; the type checker reports the same errors faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.ts', 'test/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'index.ts', from: DEVELOPMENT_DIRECTORIES }] },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '@react*'] }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', '**/*.test.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as a parameter, or read it from services.clock.',
        },
      ],
    },
  },
  // A require inside a function keeps generated content unparsed until it is opened.
  { files: ['src/content/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
