import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const UNTYPED_FILES = [
  '**/__tests__/**',
  '**/test/**',
  '**/*.spec.ts',
  '**/*.{js,cjs,mjs}',
  '**/vitest.config.ts',
];

/** The workspaces that each workspace may import. Imports point one way. */
const ALLOWED_WORKSPACES = {
  'packages/domain': [],
  'packages/catalogue': ['domain'],
  'packages/extraction': ['domain', 'catalogue'],
  'packages/import-export': ['domain', 'catalogue'],
  'apps/server': ['domain', 'catalogue', 'extraction'],
  'apps/mobile': ['domain', 'catalogue', 'import-export'],
};

function restrictImports([directory, workspaces]) {
  const allowedPackages = workspaces.map((workspace) => `!@venula/${workspace}`);
  const patterns = [
    { group: ['@venula/*', ...allowedPackages], message: 'See docs/architecture.md.' },
    { regex: '^(\\.\\./)+(dev|apps|packages)/', message: 'Import a workspace by its name.' },
  ];
  return {
    files: [`${directory}/**`],
    ignores: UNTYPED_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'dev/public/', '.stryker-tmp/']),
  { files: ['apps/mobile/**', 'dev/**'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx,js,cjs,mjs}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript checks these, and the import plugin repeats the work slowly.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  Object.entries(ALLOWED_WORKSPACES).map(restrictImports),
  { files: ['packages/domain/src/**'], rules: { 'no-restricted-globals': ['error', 'Intl'] } },
  {
    files: ['apps/mobile/src/**', 'packages/{domain,catalogue,import-export}/src/**'],
    ignores: UNTYPED_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
      ],
    },
  },
  prettierConfig,
);
