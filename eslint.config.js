import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/__tests__/**', '{server,mobile}/test/**', 'e2e/**'];

/** Server features, highest first. Each may import only from the layers below its own. */
const layers = [
  ['accounts'],
  ['reminders', 'reviews', 'schedule'],
  ['timesheets', 'chat', 'verification'],
  ['applications'],
  ['shifts'],
  ['matching'],
  ['preferences', 'clinicians', 'facilities'],
  ['notifications', 'auth', 'files', 'places'],
];

const unshipped = {
  regex: '(^|/)(dev|e2e|bench|test)(/|$)|^#test',
  message: 'Shipped code never imports dev/, e2e/, bench/ or test helpers.',
};
const otherSide = {
  regex: '^@mendshift/(?!contract)|\\.\\./(mobile|server|contract)/',
  message: 'The app and the server meet only in @mendshift/contract.',
};

function banImports(files, ...patterns) {
  return {
    files,
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [unshipped, otherSide, ...patterns] },
      ],
    },
  };
}

function banSyntax(files, ignores, message, ...selectors) {
  return {
    files,
    ignores: [...tests, ...ignores],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...selectors.map((selector) => ({ selector, message })),
      ],
    },
  };
}

const appTraps = [
  {
    group: ['dayjs/plugin/timezone*'],
    message: 'It is wrong on Hermes. The server sends local times.',
  },
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/roboto)$',
    message: 'The barrel ships every font. Import the one you need.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['mobile/tsconfig.json', 'dev/app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and far faster.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '*.config.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/app/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },

  banImports(['server/src/**']),
  banImports(['{contract,mobile}/**'], ...appTraps),
  banImports(['server/src/platform/**'], {
    regex: '(^#|/)features/',
    message: 'The platform knows no feature.',
  }),
  banImports(['mobile/src/{components/ui,theme}/**'], ...appTraps, {
    regex: '/(features|redux)/',
    message: 'The kit knows the theme, and no feature.',
  }),
  layers.flatMap((layer, depth) =>
    layer.map((feature) =>
      banImports([`server/src/features/${feature}/**`], {
        regex: `^#features/(${layers
          .slice(0, depth + 1)
          .flat()
          .filter((other) => other !== feature)
          .join('|')})/`,
        message: 'Server features import downward only.',
      }),
    ),
  ),

  banSyntax(
    ['server/src/features/**'],
    [],
    'Time comes from the handed-in clock.',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'MemberExpression[object.name="Date"][property.name="now"]',
    'MemberExpression[object.name="Temporal"][property.name="Now"]',
    'TemplateElement[value.raw=/\\b(now\\(\\)|current_(date|timestamp))/i]',
  ),
  banSyntax(
    ['mobile/{app,src}/**'],
    ['mobile/src/theme/**'],
    'Colors come from the theme.',
    'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
    'TemplateElement[value.raw=/#[0-9a-f]{6}\\b|(rgb|hsl)a?\\(/i]',
  ),
  {
    files: ['mobile/{app,src}/**/*.tsx', 'server/src/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'message',
              'hint',
              'placeholder',
              'aria-label',
              'accessibility(Label|Hint)',
              'alt',
            ],
          },
          // Keys and names have no capital or space; what has no letter needs no translation.
          words: { exclude: [/^\P{L}+$/u, /^[a-z][\w.:-]*$/, /^[A-Z_]+$/] },
          callees: {
            exclude: ['t', 'navigate', 'push', 'replace', 'popTo', 'linkTo'],
          },
        },
      ],
    },
  },
);
