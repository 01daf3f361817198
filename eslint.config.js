import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const extensions = ['.ts', '.tsx', '.js', '.mjs'];
const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** In each list, a folder imports only those after it. `|` joins folders that may not import each other. */
const LAYERS = {
  '.': 'backend|mobile packages',
  'backend/src': 'cli demo|backup features http maps|csv|sms db workers',
  'backend/src/features': `familyLink privacy|reports|receipts|demand|candidates|cash|dashboard|intake|lists|routing|googleTiles|rateCards|extras|fixedPrices|staff
    places plan users tracking payments invoices bookings alerts quotes vehicles shifts hospitals auth notifications organisation audit`,
  'mobile/src': 'app|familyPage screens components map data ui navigation platform text theme',
  'mobile/src/data': 'duty push queries offline session',
  'mobile/src/screens': foldersOf('mobile/src/screens').join('|'),
};

function foldersOf(root) {
  const entries = readdirSync(new URL(root, import.meta.url), { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory() && entry.name !== 'testing').map(({ name }) => name);
}

function zonesOf([root, order]) {
  const layers = order.split(/\s+/).map((layer) => layer.split('|'));
  const unlisted = root === '.' ? [] : foldersOf(root).filter((name) => !layers.flat().includes(name));
  if (unlisted.length > 0) throw new Error(`Add ${unlisted} to the layers of ${root}.`);
  return layers.flatMap((layer, depth) =>
    layer.flatMap((folder) =>
      layers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({
          target: `${root}/${folder}`,
          from: `${root}/${other}`,
          message: 'Imports point down.',
        })),
    ),
  );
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
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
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
            ...Object.entries(LAYERS).flatMap(zonesOf),
            { target: ['backend', 'mobile', 'packages'], from: ['bench', 'e2e', 'integration', 'stress'] },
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
  {
    files: ['mobile/src/screens/{driver,profile}/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXText[value=/[a-z]{2}/i]',
          ':matches(JSXAttribute[name.name=/(label|title|message|description|hint|placeholder)$/i], Property[key.name=/^(label|title|message|action)$/]) > Literal[value=/[a-z]{2}/i]',
        ].map((selector) => ({ selector, message: 'A driver reads this: take it from text/languages.' })),
      ],
    },
  },
);
