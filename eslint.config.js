const fs = require('node:fs')
const path = require('node:path')
const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const typescriptEslint = require('typescript-eslint')

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'))

// Each zone lists the directories of src/ that its target may import.
const layerZones = [
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/core/domain', from: './src/core/services' },
  { target: './src/infrastructure', from: './src', except: ['./infrastructure', './core'] },
  { target: './src/shared', from: './src', except: ['./shared', './core'] },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src',
    except: [`./features/${name}`, './shared', './core'],
  })),
  { target: ['./src/app', './src/AppRoot.tsx'], from: './src/infrastructure' },
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './benchmarks'] },
]

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator']
const networkMessage = 'The app makes no network calls.'

const restrictedImportPaths = [
  { name: 'expo/fetch', message: networkMessage },
  { name: '@expo/vector-icons', message: 'The package index bundles every icon font.' },
  { name: '@expo-google-fonts/manrope', message: 'The package index bundles every weight.' },
]

const hermesMessage = 'Hermes does not implement this API on every platform.'

const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: hermesMessage }))

const iteratorCall =
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]'

const missingHermesSyntax = [
  'Literal[regex.flags=/v/]',
  `MemberExpression${iteratorCall}[property.name!="next"]`,
  'Property[key.name=/^(notation|signDisplay)$/]',
].map((selector) => ({ selector, message: hermesMessage }))

const systemClockSyntax = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="dayjs"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({ selector, message: 'Read the current time from the injected Clock.' }))

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '{@,@dev,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            ...networkGlobals.map((name) => ({ name, message: networkMessage })),
            ...['crypto', 'Iterator'].map((name) => ({ name, message: hermesMessage })),
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        { property: 'downloadFileAsync', message: networkMessage },
        { property: 'localeCompare', message: 'Hermes builds a collator per call. Reuse one.' },
      ],
      'no-restricted-syntax': ['error', ...missingHermesSyntax, ...systemClockSyntax],
    },
  },
  {
    files: ['src/infrastructure/device/clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...missingHermesSyntax] },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!@/|\\.|zod$|dayjs|papaparse$)', message: 'core is pure TypeScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Jest's asymmetric matchers and the props of rendered elements are typed as `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
])
