const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only itself and the listed layers. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  ports: ['domain'],
  storage: ['ports', 'domain'],
  services: ['storage', 'ports', 'domain'],
  ui: ['services', 'storage', 'ports', 'domain'],
  adapters: ['ports', 'domain'],
};

const importZones = [
  ...Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `app/src/${layer}`,
    from: 'app/src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  { target: ['app/src', 'app/index.ts'], from: ['app/dev', 'app/test', 'server'] },
  { target: 'app/dev', from: ['app/test', 'server'] },
  { target: ['server', 'contract'], from: 'app' },
  { target: 'server/src', from: ['server/dev', 'server/test'] },
  { target: 'contract', from: 'server' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'app/ios', 'app/android'] },
  expoConfig,
  prettierConfig,
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' } },
    rules: {
      curly: 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // TypeScript checks imported names, and these rules parse every dependency to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // These layers also run in a background task without views, and in Node.
    files: ['app/src/{domain,storage,services}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@react-native*', 'expo*'] },
      ],
    },
  },
]);
