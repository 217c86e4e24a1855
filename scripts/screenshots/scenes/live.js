import { buildFeedsRecord } from '../../../dev/feedScenarios.js'
import { HOUR_MS } from '../../../utils/time.js'

const getOldCache = ({ timeMs }) => [buildFeedsRecord(timeMs - 26 * HOUR_MS)]

const STATES = {
  loading: { options: { serverMode: 'hang' } },
  empty: { options: { serverMode: 'empty' } },
  error: { options: { serverMode: 'error' } },
  'first-run-offline': { options: { isOnline: false } },
  stale: { options: { serverMode: 'error' }, getRecords: getOldCache },
}

export default [
  ...['explore', 'launches', 'aurora', 'asteroids', 'crew'].flatMap((path) => [
    { name: path, path },
    ...Object.entries(STATES).map(([state, scene]) => ({
      name: `${path}-${state}`,
      path,
      ...scene,
    })),
  ]),
  {
    name: 'launches-offline',
    path: 'launches',
    options: { isOnline: false },
    getRecords: getOldCache,
  },
  {
    name: 'launch-detail',
    path: 'launches',
    run: ({ pressControl }) => pressControl('Galileo L16'),
  },
  { name: 'launch-unscheduled', path: 'launches/unscheduled-45' },
  { name: 'launch-missing', path: 'launches/unknown' },
  { name: 'aurora-storm', path: 'aurora', options: { serverMode: 'storm' } },
  {
    name: 'aurora-flares',
    path: 'aurora',
    run: ({ scrollToText, t }) => scrollToText(t('live:aurora.flaresTitle')),
  },
  {
    name: 'asteroids-hazardous',
    path: 'asteroids',
    run: ({ pressControl, t }) => pressControl(t('live:asteroids.filter')),
  },
  { name: 'home-live-stale', path: '', ...STATES.stale },
]
