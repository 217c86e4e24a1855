import { useSyncExternalStore } from 'react'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import Section from '../../components/Section.js'
import SegmentedControl from '../../components/SegmentedControl.js'
import { STORAGE_KEY_PREFIX } from '../../services/recordFormat.js'
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../utils/time.js'
import { getLocalDate, getLocalTime, getZonedTimeMs } from '../../utils/timeZone.js'
import { createStorageEntries, SCENARIOS } from '../scenarios.js'
import { FAKE_SERVER_MODES } from '../server/fixtures/index.js'

const CHOICES = {
  isOnline: [true, false],
  serverMode: FAKE_SERVER_MODES,
  ownedProductId: [null, 'pro_monthly', 'pro_yearly', 'pro_lifetime'],
  purchaseOutcome: ['purchased', 'pending', 'cancelled', 'failed', 'hanging'],
  storeMode: ['ok', 'slow', 'unavailable'],
  currency: ['EUR', 'USD', 'GBP', 'CHF', 'MXN'],
  locationMode: ['granted', 'denied', 'unavailable', 'timeout'],
  notificationMode: ['granted', 'undetermined', 'denied'],
}

function ButtonGrid({ actions }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(actions).map(([label, onPress]) => (
        <Button key={label} variant="secondary" label={label} onPress={onPress} />
      ))}
    </View>
  )
}

export default function DevControls({ options, services: { clock, storage }, onRelaunch }) {
  const values = useSyncExternalStore(options.subscribe, options.get)
  const timeZone = clock.getTimeZone()
  const today = getLocalDate(clock.getTimeMs(), timeZone)

  function shiftClock(shiftMs) {
    options.set({ clockOffsetMs: values.clockOffsetMs + shiftMs })
    onRelaunch()
  }

  async function loadScenario(name) {
    const keys = await storage.getAllKeys()
    await storage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)))
    const records = SCENARIOS[name]({ timeMs: clock.getTimeMs(), timeZone })
    for (const [key, text] of createStorageEntries(records)) await storage.setItem(key, text)
    onRelaunch()
  }

  const clockActions = {
    '+1 hour': () => shiftClock(HOUR_MS),
    '+1 day': () => shiftClock(DAY_MS),
    '−1 day': () => shiftClock(-DAY_MS),
    '23:59:45': () =>
      shiftClock(getZonedTimeMs(today, '23:59', timeZone) + 45 * SECOND_MS - clock.getTimeMs()),
    'Real time': () => shiftClock(-values.clockOffsetMs),
  }
  const scenarioActions = Object.fromEntries(
    Object.keys(SCENARIOS).map((name) => [name, () => loadScenario(name)])
  )
  return (
    <>
      <Section title={`Clock: ${today} ${getLocalTime(clock.getTimeMs(), timeZone)}`}>
        <ButtonGrid actions={clockActions} />
      </Section>
      <Section title="Replace the saved state">
        <ButtonGrid actions={scenarioActions} />
      </Section>
      {Object.entries(CHOICES).map(([name, choices]) => (
        <Section key={name} title={name.replace(/[A-Z]/g, ' $&')}>
          <SegmentedControl
            label={name}
            options={choices.map((value) => ({ value, label: String(value ?? 'none') }))}
            value={values[name]}
            onChange={(value) => options.set({ [name]: value })}
          />
        </Section>
      ))}
    </>
  )
}
