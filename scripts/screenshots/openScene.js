import { RAIL_MIN_WINDOW_WIDTH } from '../../components/theme.js'
import { OPTIONS_STORAGE_KEY } from '../../dev/options.js'
import { buildRecord, createStorageEntries, SCENARIOS } from '../../dev/scenarios.js'
import { createI18n } from '../../localization/i18n.js'
import { chooseLocale } from '../../localization/locale.js'
import { entitlementRecord } from '../../state/records/entitlementRecord.js'
import { settingsRecord } from '../../state/records/settingsRecord.js'

const DEFAULT_TIME = '2027-01-10T16:20:00+01:00'

// The status bar and home indicator of a phone or tablet of that size.
function getInsets({ width, height }) {
  if (width >= RAIL_MIN_WINDOW_WIDTH) return { top: 24, bottom: 20 }
  return height > 700 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 }
}

function createEntries(scene, { clock, language, theme, fakeServerPort }) {
  const { scenario = 'firstMonth', isPro = false } = scene
  const records = [
    ...SCENARIOS[scenario](clock),
    ...(scene.getRecords?.({ ...clock, language }) ?? []),
  ]
  const settings = {
    ...records.findLast(({ record }) => record === settingsRecord)?.data,
    ...scene.settings,
    language,
    nightMode: theme === 'night' ? 'on' : 'off',
  }
  const productId = isPro ? 'pro_yearly' : null
  const options = {
    clockOffsetMs: clock.timeMs - Date.now(),
    fakeServerPort,
    isPanelHidden: true,
    ownedProductId: productId,
    ...scene.options,
  }
  return [
    ...createStorageEntries([
      buildRecord(entitlementRecord, { isPro, productId }),
      ...records,
      buildRecord(settingsRecord, settings),
    ]),
    [OPTIONS_STORAGE_KEY, JSON.stringify(options)],
  ]
}

function createDriver(page, language) {
  // Screens under the current one stay in the document, and the topmost comes last.
  const findText = (text) =>
    page
      .getByText(text, { exact: true })
      .or(page.getByLabel(text, { exact: true }))
      .filter({ visible: true })
      .last()
  return {
    page,
    language,
    findText,
    t: createI18n(language).t,
    pressControl: (text) => findText(text).click(),
    fillField: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) => findText(text).evaluate((element) => element.scrollIntoView()),
  }
}

/**
 * Creates a page with the saved state of `scene` and returns its driver; `loadApp()` opens it.
 * A scene is `{ name, path, scenario?, getRecords?, settings?, isPro?, options?, time?, timeZone?,
 * theme?, run?(driver) }`.
 */
export async function openScene(preview, scene, { language, theme, viewport, deviceScaleFactor }) {
  const { time = DEFAULT_TIME, timeZone = 'Europe/Rome' } = scene
  const context = await preview.browser.newContext({
    viewport,
    deviceScaleFactor,
    locale: chooseLocale(language, []),
    timezoneId: timeZone,
    reducedMotion: 'reduce',
  })
  const clock = { timeMs: Date.parse(time), timeZone }
  await context.addInitScript(
    (entries) => {
      if (localStorage.length === 0)
        entries.forEach(([key, text]) => localStorage.setItem(key, text))
    },
    createEntries(scene, { clock, language, theme, fakeServerPort: preview.fakeServerPort })
  )
  const page = await context.newPage()
  const devTools = await context.newCDPSession(page)
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: getInsets(viewport) })
  return {
    ...createDriver(page, language),
    devTools,
    close: () => context.close(),
    async loadApp() {
      await page.goto(`${preview.url}/${scene.path}`, { timeout: 300_000 })
      await page.getByRole('button').first().waitFor({ state: 'attached' })
    },
  }
}
