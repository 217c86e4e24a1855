import { screen } from '@testing-library/react-native'

import { SCENARIOS } from '../../dev/scenarios.js'
import { ROUTES } from '../../navigation/routes/index.js'
import { loadNativeStyles } from '../support/nativeStyles.js'
import { advanceClock, DEFAULT_TIME, renderApp } from '../support/renderApp.js'

const PARAMETER_VALUES = { category: 'galaxies', level: 'beginner', articleId: 'andromeda' }

const linkedPaths = ROUTES.map(({ path }) => path).filter((path) => path !== undefined)
const validPaths = linkedPaths.map((path) =>
  path.replace(/:(\w+)\??/g, (_, name) => PARAMETER_VALUES[name] ?? 'unknown')
)
const invalidPaths = linkedPaths
  .filter((path) => path.includes(':'))
  .map((path) => path.replace(/:\w+\??/g, 'constructor'))

async function expectScreenToOpen(options) {
  const logError = jest.spyOn(console, 'error')
  await renderApp(options)
  await advanceClock(1000)

  expect(screen.queryByText('Something went wrong')).toBeNull()
  expect(screen.getAllByRole('button')).not.toHaveLength(0)
  expect(logError).not.toHaveBeenCalled()
}

beforeEach(loadNativeStyles)
afterEach(() => console.error.mockRestore())

test.each(validPaths)('"%s" opens with a phone’s styles', (path) => {
  const records = SCENARIOS.firstMonth({
    timeMs: Date.parse(DEFAULT_TIME),
    timeZone: 'Europe/Rome',
  })
  return expectScreenToOpen({ path, records })
})

test.each(invalidPaths)('"%s" opens despite its unknown parameters', (path) =>
  expectScreenToOpen({ path })
)
