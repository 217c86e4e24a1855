import { act, screen } from '@testing-library/react-native'

import { buildFeedsRecord } from '../../dev/feedScenarios.js'
import { ROME_SETTINGS } from '../../dev/scenarios.js'
import { alertsRecord } from '../../state/records/alertsRecord.js'
import { plansRecord } from '../../state/records/plansRecord.js'
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js'
import { buildPlan } from '../../dev/buildPlan.js'
import {
  advanceClock,
  DEFAULT_TIME,
  fillField,
  pressControl,
  renderApp,
} from '../support/renderApp.js'

const NOW_MS = Date.parse(DEFAULT_TIME)
const LAUNCH = buildFeedsRecord(NOW_MS).data.launches.payload.find(
  ({ liftoffTime, status }) => status === 'go' && Date.parse(liftoffTime) > NOW_MS + 3 * HOUR_MS
)
const LAUNCH_PATH = `launches/${LAUNCH.id}`
const LAUNCH_DELIVERY_MS = Date.parse(LAUNCH.liftoffTime) - 15 * MINUTE_MS
const LAUNCH_ALERTS = { record: alertsRecord, data: [{ kind: 'launch', id: LAUNCH.id }] }

async function renderPlanWithAlert() {
  const records = [{ record: plansRecord, data: [buildPlan()] }]
  const app = await renderApp({ path: 'sessions/plan-1', settings: ROME_SETTINGS, records })
  await pressControl('Alert me 30 min before')
  return app
}

async function tapNotification({ services: { reminders } }) {
  await act(async () => reminders.tapNotification(reminders.alerts[0]))
  await advanceClock()
}

describe('a launch alert', () => {
  test('is scheduled and cancelled by its button', async () => {
    const { services } = await renderApp({ path: LAUNCH_PATH })

    await pressControl('Alert me 15 min before')
    expect(services.reminders.alerts).toMatchObject([
      { title: LAUNCH.mission, timeMs: LAUNCH_DELIVERY_MS },
    ])

    await pressControl('Turn off the alert')
    expect(services.reminders.alerts).toEqual([])
  })

  test('explains the permission before the first prompt', async () => {
    const { services } = await renderApp({ path: LAUNCH_PATH, notificationMode: 'undetermined' })

    await pressControl('Alert me 15 min before')
    expect(await services.reminders.getPermission()).toBe('undetermined')

    await pressControl('Continue')
    expect(services.reminders.alerts).toHaveLength(1)
  })

  test('is not saved when the permission is denied', async () => {
    const app = await renderApp({ path: LAUNCH_PATH, notificationMode: 'denied' })

    await pressControl('Alert me 15 min before')

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen()
    expect(app.getSavedData(alertsRecord)).toEqual([])
  })

  test('follows a changed liftoff time', async () => {
    const liftoffTime = new Date(Date.parse(LAUNCH.liftoffTime) - HOUR_MS).toISOString()
    const cachedFeeds = buildFeedsRecord(NOW_MS - 2 * HOUR_MS, {
      launches: [{ ...LAUNCH, liftoffTime }],
    })
    const app = await renderApp({ isOnline: false, records: [cachedFeeds, LAUNCH_ALERTS] })
    expect(app.services.reminders.alerts[0].timeMs).toBe(LAUNCH_DELIVERY_MS - HOUR_MS)

    await app.setOptions({ isOnline: true })

    expect(app.services.reminders.alerts).toMatchObject([{ timeMs: LAUNCH_DELIVERY_MS }])
  })

  test('can be turned off in Settings', async () => {
    const { services } = await renderApp({ path: 'settings', records: [LAUNCH_ALERTS] })

    await pressControl(`Turn off the alert: ${LAUNCH.mission}`)

    expect(services.reminders.alerts).toEqual([])
  })

  test('opens the launch over the Paywall when tapped', async () => {
    const app = await renderApp({ path: 'pro', records: [LAUNCH_ALERTS] })

    await tapNotification(app)

    expect(screen.getByText(LAUNCH.missionDescription)).toBeOnTheScreen()
  })

  test('opens the launch when its tap starts the app', async () => {
    const app = await renderApp({ records: [LAUNCH_ALERTS] })
    screen.unmount()
    const { reminders } = app.services
    reminders.tapNotification(reminders.alerts[0])

    await renderApp({ services: app.services })

    expect(screen.getByText(LAUNCH.missionDescription)).toBeOnTheScreen()
    await pressControl('Back')
    expect(screen.getByRole('heading', { name: 'Explore' })).toBeOnTheScreen()
  })
})

describe('a pass alert', () => {
  async function renderPassWithAlert() {
    const app = await renderApp({ path: 'iss', settings: ROME_SETTINGS })
    await pressControl('Alert me 10 min before')
    return app
  }

  test('names the direction and the time of the pass', async () => {
    const app = await renderPassWithAlert()

    const [{ timeMs }] = app.getSavedData(alertsRecord)
    expect(app.services.reminders.alerts).toMatchObject([
      {
        timeMs: timeMs - 10 * MINUTE_MS,
        body: expect.stringMatching(/^The station appears in the [a-z-]+ at \d\d:\d\d\.$/),
      },
    ])
  })

  test('opens the tracker with the alert set when tapped after a restart', async () => {
    const app = await renderPassWithAlert()
    await app.restartApp()

    await tapNotification(app)

    expect(screen.getByLabelText('Turn off the alert')).toBeOnTheScreen()
  })
})

describe('a plan alert', () => {
  test('follows an edited start time', async () => {
    const { services } = await renderPlanWithAlert()

    await pressControl('Edit plan')
    await pressControl('21:00')
    await fillField('HH:mm', '22:15')
    await pressControl('Done')
    await pressControl('Save plan')

    expect(services.reminders.alerts).toMatchObject([
      {
        timeMs: Date.parse('2027-01-15T21:45:00+01:00'),
        body: 'Your stargazing session starts at 22:15.',
      },
    ])
  })

  test('is cancelled when the plan is deleted', async () => {
    const { services } = await renderPlanWithAlert()

    await pressControl('Delete plan')

    expect(services.reminders.alerts).toEqual([])
  })

  test('opens the plan when tapped', async () => {
    const app = await renderPlanWithAlert()
    await app.restartApp()

    await tapNotification(app)

    expect(screen.getByRole('heading', { name: 'Campo Felice' })).toBeOnTheScreen()
  })
})
