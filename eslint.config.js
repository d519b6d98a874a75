const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TYPESCRIPT_FILES = ['**/*.ts', '**/*.tsx'];

const COLOR_PATTERN = String.raw`/(^|\[)(#[0-9a-f]{3,8}($|\])|(rgb|hsl)a?\()/i`;
const COLOR_MESSAGE = 'Use a colour from src/ui/tokens.ts.';

const colorRestrictions = [
  { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
  { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
];

const webBranchRestriction = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Pass a stand-in from dev/ instead of branching on the web platform.',
};

// Metro does not tree-shake: each of these package roots adds over a thousand modules.
const packageRootRestrictions = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module, such as date-fns/format or lucide-react-native/icons/heart.',
}));

const toolingImportRestriction = {
  regex: String.raw`^(@test|(\.\.?/)+(dev|test|e2e))(/|$)`,
  message: 'Production code must not import from dev/, test/ or e2e/.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/android',
    '**/dist',
    '**/ios',
    'coverage',
    'playwright-report',
    'server',
    'src/api/schema.ts',
    'test-results',
  ]),
  expoConfig,
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The TypeScript compiler makes these checks; ESLint would parse every dependency again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: ['**/*.test.*', 'e2e/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'app/**/*.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.*', 'src/ui/tokens.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...colorRestrictions, webBranchRestriction],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: packageRootRestrictions, patterns: [toolingImportRestriction] },
      ],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: globals.node },
  },
]);
