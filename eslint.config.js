const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const shared = ['domain', 'data'];
const view = ['components', 'theme'];
const handedIn = ['services', 'device'];

/** What each layer may import, besides itself. */
const mayImport = {
  data: ['domain'],
  domain: ['data'],
  theme: shared,
  services: shared,
  api: shared,
  functions: shared,
  components: ['theme', ...shared],
  screens: [...view, ...shared],
  device: ['services', ...view, ...shared],
  stores: ['api', 'services', ...shared],
  hooks: ['stores', 'api', ...handedIn, ...shared],
  navigation: ['hooks', 'stores', 'api', 'screens', ...view, ...handedIn, ...shared],
  scripts: ['functions', 'theme', ...shared],
};
const directories = [...Object.keys(mayImport), 'dev', 'test', 'bench'];

const zones = [
  ...Object.entries(mayImport).map(([layer, allowed]) => ({
    target: `./${layer}`,
    from: directories.filter((f) => f !== layer && !allowed.includes(f)).map((f) => `./${f}`),
  })),
  { target: ['./index.ts', './App.tsx'], from: ['./dev', './test', './bench', './functions'] },
];

const barrels = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  message: 'Import the single function or icon; the barrel bloats the bundle.',
  allowTypeImports: true,
}));

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', 'dev/.data/', 'test-results/'] },
  expo,
  {
    // TypeScript already checks these, and they parse every dependency to do it again.
    rules: {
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
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrels }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'test/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [
      'App.tsx',
      '{navigation,screens,components,theme,hooks,stores,services,device,domain,data}/**/*.{ts,tsx}',
    ],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: barrels,
          patterns: [
            { regex: '^@?firebase', message: 'Only api/ talks to Firebase.' },
            {
              regex: '\\./device(/|$)',
              message: 'The entry hands the device in; take it from useDevice().',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    // Tests are not type-checked, so ESLint reports their undefined identifiers.
    files: ['**/__tests__/**/*.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.vitest } },
    rules: { 'no-undef': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
