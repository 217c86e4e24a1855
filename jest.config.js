// These directories render React Native components, so they run once per platform.
const NATIVE_TEST_DIRECTORIES = [
  'acceptance',
  'components',
  'navigation',
  'screens',
  'services',
  'state',
].map((name) => `<rootDir>/test/${name}/`)

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@react-three',
  '@likashefqet',
  '@expo',
  'expo',
  'marked',
  'nativewind',
  'satellite.js',
  'standard-navigation',
  'suncalc',
  'three',
]
const transformIgnorePatterns = [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`]

export const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: [...NATIVE_TEST_DIRECTORIES, '<rootDir>/test/reference/'],
  transformIgnorePatterns,
}

export function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: NATIVE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/styleSheetStub.js',
      '^@react-three/fiber$': '@react-three/fiber/native',
    },
  }
}

export default {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  globalSetup: '<rootDir>/test/support/buildContent.js',
  // On a cold cache, the first test of a file also transforms the screens that it opens.
  testTimeout: 240_000,
  // Each native test file leaves its module graph in the heap, so workers are recycled.
  workerIdleMemoryLimit: '1500MB',
}
