import { OPTIONS_STORAGE_KEY } from '../../../dev/options.js'
import { DAY_MS } from '../../../utils/time.js'

const path = 'daily-image'
const BEFORE_PUBLICATION = '2027-01-11T00:30:00+01:00'

/** Loads today's image, then reopens the app on the next day with no network. */
async function reopenOfflineNextDay({ page, waitForText, t }) {
  await waitForText(t('dailyImage:zoom'))
  await page.evaluate(
    ([key, shiftMs]) => {
      const options = JSON.parse(localStorage.getItem(key))
      const clockOffsetMs = options.clockOffsetMs + shiftMs
      localStorage.setItem(key, JSON.stringify({ ...options, clockOffsetMs, isOnline: false }))
    },
    [OPTIONS_STORAGE_KEY, DAY_MS]
  )
  await page.reload()
  await waitForText(t('dailyImage:zoom'))
}

async function zoomIn({ page, pressControl, waitForText, t }) {
  await pressControl(t('dailyImage:zoom'))
  await waitForText(t('dailyImage:zoomHint'))
  const { width, height } = page.viewportSize()
  await page.mouse.dblclick(width / 2, height / 2, { delay: 40 })
}

export default [
  { name: 'daily-image', path },
  { name: 'daily-image-loading', path, options: { serverMode: 'hang' } },
  { name: 'daily-image-empty', path, options: { serverMode: 'empty' } },
  { name: 'daily-image-error', path, options: { serverMode: 'error' } },
  { name: 'daily-image-first-run-offline', path, options: { isOnline: false } },
  { name: 'daily-image-stale', path, run: reopenOfflineNextDay },
  { name: 'daily-image-video', path, options: { serverMode: 'video' } },
  { name: 'daily-image-untranslated', path, options: { serverMode: 'untranslated' } },
  { name: 'daily-image-unpublished', path, time: BEFORE_PUBLICATION },
  { name: 'daily-image-archive', path: `${path}/2004-03-09`, isPro: true },
  { name: 'daily-image-locked', path: `${path}/2004-03-09` },
  {
    name: 'daily-image-viewer',
    path,
    run: ({ pressControl, t }) => pressControl(t('dailyImage:zoom')),
  },
  { name: 'daily-image-zoomed', path, run: zoomIn },
  { name: 'home-image-unpublished', path: '', time: BEFORE_PUBLICATION },
  { name: 'home-image-first-run-offline', path: '', options: { isOnline: false } },
]
