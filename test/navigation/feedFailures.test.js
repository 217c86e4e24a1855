import { screen } from '@testing-library/react-native'

import { buildFeedsRecord } from '../../dev/feedScenarios.js'
import { ROME_SETTINGS } from '../../dev/scenarios.js'
import { REQUEST_TIMEOUT_MS } from '../../services/apiClient.js'
import { DAY_MS } from '../../utils/time.js'
import {
  advanceClock,
  DEFAULT_TIME,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp.js'

const LIVE_TILES = ['Space station', 'Launches', 'Aurora', 'Asteroids', 'Crew']
const RECORDS_BY_CACHE = {
  'no cache': [],
  'a 2-day-old cache': [buildFeedsRecord(Date.parse(DEFAULT_TIME) - 2 * DAY_MS)],
}

// A screen that threw would have been replaced by the recovery screen, which has no such control.
async function visitEveryFeedScreen() {
  await pressControl(/^Picture of the day/)
  await pressControl('Back')
  await openTab('Explore')
  for (const tile of LIVE_TILES) {
    await pressControl(tile)
    await pressControl('Back')
  }
  await openTab('Tonight')
}

describe.each(Object.keys(RECORDS_BY_CACHE))('with %s', (cache) => {
  test.each(['slow', 'hang', 'error', 'malformed', 'empty'])(
    'every screen is usable while the server is in mode "%s"',
    async (serverMode) => {
      await renderApp({ serverMode, settings: ROME_SETTINGS, records: RECORDS_BY_CACHE[cache] })
      await advanceClock(serverMode === 'slow' ? 0 : REQUEST_TIMEOUT_MS)

      await visitEveryFeedScreen()

      expect(screen.getByText('Plan this night')).toBeOnTheScreen()
    }
  )
})
