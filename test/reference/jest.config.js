import { nodeProject } from '../../jest.config.js'

export default {
  ...nodeProject,
  displayName: 'reference',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/reference/**/*.test.js'],
  testPathIgnorePatterns: [],
  testTimeout: 60_000,
}
