// Saved states for the dev panel, screenshots, benchmarks and tests.
import { getStorageKey, serializeRecord } from '../services/recordFormat.js'
import { articlesRecord } from '../state/records/articlesRecord.js'
import { plansRecord } from '../state/records/plansRecord.js'
import { progressRecord } from '../state/records/progressRecord.js'
import { settingsRecord } from '../state/records/settingsRecord.js'
import { buildWeeklyPlans } from './buildPlan.js'
import { simulateLearner } from './simulateLearner.js'

export const ROME_SETTINGS = {
  lat: 41.89,
  lon: 12.51,
  timeZone: 'Europe/Rome',
  locationSource: 'manual',
}

/** `{ record, data }` with `changes` over the record's defaults. */
export function buildRecord(record, changes) {
  return { record, data: { ...record.defaultData, ...changes } }
}

/** AsyncStorage entries for a list of `{ record, data }`, or `{ record, text }` to store as is. */
export function createStorageEntries(records) {
  return records.map(({ record, data, text }) => [
    getStorageKey(record),
    text ?? serializeRecord(record, data),
  ])
}

function countDown(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => dayCount - index)
}

function buildLearnerRecords(parameters) {
  const { progress, articles } = simulateLearner(parameters)
  return [
    buildRecord(settingsRecord, ROME_SETTINGS),
    buildRecord(progressRecord, progress),
    buildRecord(articlesRecord, articles),
  ]
}

/** Each takes `{ timeMs, timeZone }` and returns a list for `createStorageEntries`. */
export const SCENARIOS = {
  fresh: () => [],
  freshInRome: () => [buildRecord(settingsRecord, ROME_SETTINGS)],
  firstMonth: (clock) =>
    buildLearnerRecords({
      ...clock,
      daysAgo: countDown(28).filter((day) => day !== 13),
      readCount: 21,
    }),
  tenYears: (clock) => [
    ...buildLearnerRecords({ ...clock, daysAgo: countDown(3650), readCount: 240, isPro: true }),
    { record: plansRecord, data: buildWeeklyPlans(clock, 500) },
  ],
  damaged: () => [{ record: progressRecord, text: '{"version":1,"data":{"xp":' }],
}
