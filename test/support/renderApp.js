import { act, fireEvent, render, screen, within } from '@testing-library/react-native'
import { AppState, Linking } from 'react-native'

import App from '../../App.js'
import { createOptions } from '../../dev/options.js'
import { buildRecord, createStorageEntries } from '../../dev/scenarios.js'
import { LINK_PREFIX } from '../../navigation/linking.js'
import { getStorageKey, parseEnvelope } from '../../services/recordFormat.js'
import { entitlementRecord } from '../../state/records/entitlementRecord.js'
import { settingsRecord } from '../../state/records/settingsRecord.js'
import { createFakeServices } from './createFakeServices.js'
import { createMemoryStorage } from './createMemoryStorage.js'

export const DEFAULT_TIME = '2027-01-10T16:20:00+01:00'

const appStateListeners = new Set()

/** Runs the timers and promises of the next `durationMs`. */
export async function advanceClock(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** `state` is `active` or `background`. */
export async function setAppState(state) {
  AppState.currentState = state
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)))
  await advanceClock()
}

/** Leaves the app and returns to it at `time`, with no timer running in between. */
export async function resumeAppAt(time) {
  await setAppState('background')
  jest.setSystemTime(new Date(time))
  await setAppState('active')
}

/** Presses the topmost control with this accessible name or text. */
export async function pressControl(name) {
  const matches = [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)]
  await act(async () => fireEvent.press(matches.at(-1) ?? screen.getByText(name)))
  await advanceClock()
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceClock()
}

export async function openTab(name) {
  fireEvent.press(within(screen.getByTestId('tab-bar')).getByText(name))
  await advanceClock()
}

async function launchApp(services, path, wrapper) {
  AppState.currentState = 'active'
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })
  Linking.getInitialURL.mockResolvedValue(path ? LINK_PREFIX + path : null)
  render(<App services={services} />, { wrapper })
  // Loading the store, resolving the initial link and the screen's own requests each take a step.
  for (let step = 0; step < 3; step++) await advanceClock()
}

/**
 * Renders the whole app over fakes and fake timers. `path` is a deep link, `records` a list of
 * `{ record, data }`, and the remaining parameters are dev options, such as `isOnline`.
 */
export async function renderApp({
  path,
  time = DEFAULT_TIME,
  timeZone = 'Europe/Rome',
  languageTags = ['en-GB'],
  isPro = false,
  settings,
  records = [],
  wrapper,
  services: serviceOverrides,
  ...optionValues
} = {}) {
  jest.useFakeTimers({ now: new Date(time) })
  const productId = isPro ? 'pro_yearly' : null
  const options = createOptions({
    timeZone,
    languageTags,
    ownedProductId: productId,
    ...optionValues,
  })
  const storage = createMemoryStorage(
    createStorageEntries([
      ...(isPro ? [buildRecord(entitlementRecord, { isPro, productId })] : []),
      ...(settings ? [buildRecord(settingsRecord, settings)] : []),
      ...records,
    ])
  )
  const services = { ...createFakeServices(options, storage), ...serviceOverrides }
  await launchApp(services, path, wrapper)

  return {
    services,
    async setOptions(changes) {
      await act(async () => options.set(changes))
      await advanceClock()
    },
    /** The data of `record` as the next launch would read it. */
    getSavedData(record) {
      const text = storage.textsByKey.get(getStorageKey(record))
      return text ? parseEnvelope(record, JSON.parse(text)) : record.defaultData
    },
    async restartApp(nextPath) {
      screen.unmount()
      await launchApp(services, nextPath)
    },
  }
}
