import { buildPlan } from '../../../dev/buildPlan.js'
import { plansRecord } from '../../../state/records/plansRecord.js'
import { addDays } from '../../../utils/calendar.js'

const SYDNEY = { lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' }
const LONDON = { lat: 51.51, lon: -0.13, timeZone: 'Europe/London' }
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' }

const PLAN = buildPlan({
  id: 'first',
  targets: ['planet:jupiter', 'messier:42', 'messier:45', 'messier:7', 'Double Cluster'],
  notes: 'Park by the ski lift. Bring the red torch and a spare battery.',
})

const PLANS = [
  PLAN,
  {
    ...PLAN,
    ...SYDNEY,
    id: 'abroad',
    date: '2027-03-08',
    site: 'Observatory Hill',
    targets: [],
    notes: '',
  },
  {
    ...PLAN,
    id: 'past',
    date: '2026-12-13',
    site: 'Back garden',
    targets: ['shower:geminids'],
    notes: '',
  },
]

const MANY_PLANS = Array.from({ length: 500 }, (_, index) => ({
  ...PLAN,
  id: `plan-${index}`,
  date: addDays(PLAN.date, 3 * (20 - index)),
}))

const withPlans = (plans) => ({ getRecords: () => [{ record: plansRecord, data: plans }] })
const pressKey = (key) => (driver) => driver.pressControl(driver.t(key))
const scrollToKey = (key) => (driver) => driver.scrollToText(driver.t(key))

export default [
  { name: 'planner', path: 'tonight' },
  { name: 'planner-half-moon', path: 'tonight?date=2027-01-15' },
  { name: 'planner-after-midnight', path: 'tonight', time: '2027-01-11T01:00:00+01:00' },
  {
    name: 'planner-timeline',
    path: 'tonight?date=2027-01-15',
    run: scrollToKey('sky:ratings.good'),
  },
  {
    name: 'planner-targets',
    path: 'tonight?date=2027-08-12',
    settings: { equipment: 'binoculars' },
    run: scrollToKey('planner:targets.title'),
  },
  {
    name: 'planner-target-added',
    path: 'tonight',
    async run({ pressControl, scrollToText, t }) {
      await pressControl(t('planner:targets.add', { name: t('sky:messier.42') }))
      await scrollToText(t('planner:yourPlan'))
    },
  },
  { name: 'planner-no-moonrise', path: 'tonight?date=2027-01-17' },
  { name: 'planner-other-time-zone', path: 'tonight?date=2027-01-13', settings: SYDNEY },
  {
    name: 'planner-no-darkness',
    path: 'tonight?date=2027-06-21',
    settings: LONDON,
    timeZone: LONDON.timeZone,
  },
  { name: 'planner-polar-day', path: 'tonight?date=2027-06-21', settings: TROMSO },
  { name: 'planner-polar-night', path: 'tonight?date=2027-12-21', settings: TROMSO },
  { name: 'planner-no-location', path: 'tonight', scenario: 'fresh' },
  {
    name: 'planner-location-denied',
    path: 'tonight',
    scenario: 'fresh',
    options: { locationMode: 'denied' },
  },
  {
    name: 'planner-site',
    path: 'tonight',
    ...withPlans(PLANS),
    run: ({ pressControl }) => pressControl(/^Rom[ae]$/),
  },
  { name: 'planner-calendar', path: 'tonight/calendar' },
  {
    name: 'planner-calendar-eclipses',
    path: 'tonight/calendar?date=2027-08-02',
    run: scrollToKey('planner:calendar.events'),
  },
  {
    name: 'planner-chart',
    path: 'tonight/chart?date=2027-01-15&planId=first',
    ...withPlans(PLANS),
  },
  {
    name: 'planner-chart-zoomed',
    path: 'tonight/chart?date=2027-01-15&planId=first',
    ...withPlans(PLANS),
    run: pressKey('planner:chart.zoomIn'),
  },
  { name: 'planner-chart-polar-day', path: 'tonight/chart?date=2027-06-21', settings: TROMSO },
  { name: 'sessions-empty', path: 'sessions' },
  { name: 'sessions', path: 'sessions', ...withPlans(PLANS) },
  { name: 'sessions-500-plans', path: 'sessions', ...withPlans(MANY_PLANS) },
  {
    name: 'sessions-deleted',
    path: 'sessions',
    ...withPlans(PLANS),
    run: ({ pressControl, t }) => pressControl(t('sessions:deleteNamed', { site: PLAN.site })),
  },
  { name: 'sessions-plan', path: 'sessions/first', ...withPlans(PLANS) },
  {
    name: 'sessions-plan-targets',
    path: 'sessions/first',
    ...withPlans(PLANS),
    run: scrollToKey('sessions:fields.targets'),
  },
  { name: 'sessions-form', path: 'session-form?planId=first', ...withPlans(PLANS) },
  {
    name: 'sessions-form-errors',
    path: 'session-form?date=2027-01-01',
    scenario: 'fresh',
    run: pressKey('sessions:save'),
  },
  {
    name: 'sessions-form-targets',
    path: 'session-form',
    run: pressKey('sessions:form.addTargets'),
  },
  {
    name: 'sessions-form-discard',
    path: 'session-form',
    async run({ fillField, pressControl, t }) {
      await fillField(t('sessions:fields.notes'), PLAN.notes)
      await pressControl(t('common:back'))
    },
  },
]
