import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const extensions = ['.ts', '.tsx', '.js', '.mjs'];
const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** Files under each of `folders` may not import from any of `above`. */
function below(root, folders, above) {
  const within = (names) => names.map((name) => `${root}/${name}`);
  return { target: within(folders), from: within(above), message: 'Imports point down.' };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results', 'mobile/{android,ios,public}']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': extensions,
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro takes assets and lazy native modules by `require`, and so do Jest's mock factories.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    ignores: tests,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            below('.', ['packages/core'], ['backend', 'mobile']),
            below('.', ['backend'], ['mobile', 'bench', 'e2e', 'stress']),
            below('.', ['mobile'], ['backend']),
            below('backend/src', ['db'], ['maps', 'http', 'features', 'demo', 'cli']),
            below('backend/src', ['maps'], ['db', 'features', 'demo', 'cli']),
            below('backend/src', ['http'], ['features', 'demo', 'cli']),
            below('backend/src', ['features'], ['demo', 'cli']),
            below('mobile/src', ['theme'], ['ui', 'queries', 'screens', 'navigation']),
            below('mobile/src', ['ui', 'queries', 'offline', 'platform'], ['screens']),
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: tests,
    rules: { 'import-x/no-nodejs-modules': 'error' },
  },
  {
    files: ['mobile/**'],
    languageOptions: { globals: globals.jest },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: "Import 'lucide-react-native/icons/NAME': the index adds 2,200 modules to the bundle.",
            },
          ],
        },
      ],
    },
  },
);
