import expoConfig from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import { readdirSync } from 'node:fs'

const APP_DIRECTORIES = [
  'components',
  'content',
  'contracts',
  'domain',
  'localization',
  'navigation',
  'screens',
  'services',
  'state',
  'utils',
]
const APP_ENTRIES = ['index.js', 'App.js']

const screenAreas = readdirSync(new URL('screens', import.meta.url))

const importZones = [
  { target: [...APP_DIRECTORIES, ...APP_ENTRIES, 'server'], from: ['dev', 'test', 'scripts'] },
  { target: [...APP_DIRECTORIES, ...APP_ENTRIES], from: 'server' },
  { target: ['state', 'components', 'services'], from: ['screens', 'navigation'] },
  {
    target: ['domain', 'utils', 'contracts', 'server'],
    from: ['screens', 'navigation', 'components', 'state', 'services'],
  },
  { target: 'utils', from: 'domain' },
  ...screenAreas.map((area) => ({ target: `screens/${area}`, from: 'screens', except: [area] })),
]

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }))

export default defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'content/generated']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // Node resolves domain/, contracts/ and utils/ without a bundler.
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [...APP_DIRECTORIES.map((directory) => `${directory}/**/*.js`), ...APP_ENTRIES],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'crypto', 'document', 'window', 'Iterator', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|toArray)$/]' +
            '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            '[object.callee.object.name!="Object"]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['{server,scripts,dev,test,plugins}/**/*.js', '**/*.cjs', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
])
