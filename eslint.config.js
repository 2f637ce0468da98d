import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '(^|/)dev/',
  message: 'Only dev/, tests and benchmarks import dev/.',
};
const IMPURE_IMPORTS = {
  regex: '^(node:|react|@duebell/(backend|frontend))|/(backend|frontend)/',
  message: 'core has no I/O and no React.',
};
const NATIVE_LIBRARY_IMPORTS = {
  regex:
    '^(@notifee/|@sentry/|@invertase/|@react-native-(async-storage|clipboard|community|google-signin)/|react-native-(background-fetch|biometrics|config|keychain|sound)$)',
  allowTypeImports: true,
  message: 'Only an adapter in platform/ imports a native library.',
};
const ADAPTER_IMPORTS = {
  regex: '(^|/)platform/',
  allowTypeImports: true,
  message: 'Import only types from platform/. The entry point passes the adapters in.',
};
const UI_IMPORTS = {
  regex: '^react(-native|-redux)?$|/(screens|components|hooks|context|navigation)/',
  message: 'redux/ and services/ run without React.',
};
const SCREEN_IMPORTS = {
  regex: '/screens/',
  message: 'Only navigation/ and root components import a screen.',
};
const ROUTE_IMPORTS = { regex: '/routes$', message: 'Only app.ts imports routes.' };
const TABLE_IMPORTS = {
  regex: '/tables$|^drizzle-orm',
  message: 'Routes reach tables through a service.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', 'frontend/android/', 'frontend/ios/', 'test-results/']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: reactHooks.configs.recommended.rules,
  },
  { files: ['{core,frontend}/src/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  {
    files: ['{core,frontend}/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/src/platform/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take `now` as a parameter or read it from the platform clock.',
        },
      ],
    },
  },
  restrictImports(['core/src/**/*.ts'], [IMPURE_IMPORTS]),
  restrictImports(['backend/src/*.ts', 'frontend/index.js'], []),
  restrictImports(['backend/src/*/**/*.ts'], [ROUTE_IMPORTS]),
  restrictImports(['backend/src/*/routes.ts'], [ROUTE_IMPORTS, TABLE_IMPORTS]),
  restrictImports(['frontend/src/**/*.{ts,tsx}'], [NATIVE_LIBRARY_IMPORTS, ADAPTER_IMPORTS]),
  restrictImports(['frontend/src/platform/**/*.{ts,tsx}'], [SCREEN_IMPORTS]),
  restrictImports(
    ['frontend/src/{components,hooks,context}/**/*.{ts,tsx}'],
    [NATIVE_LIBRARY_IMPORTS, ADAPTER_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictImports(
    ['frontend/src/{redux,services}/**/*.ts'],
    [NATIVE_LIBRARY_IMPORTS, ADAPTER_IMPORTS, UI_IMPORTS],
  ),
);
