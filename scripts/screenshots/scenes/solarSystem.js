import { BODY_IDS } from '../../../domain/solar-system/facts.js'

const PATH = 'solar-system'
const JUPITER_TEXTURE_URL = /textures.*jupiter.*\.jpg/

async function waitForScene({ page, t }) {
  await page.locator('canvas').waitFor()
  await page.getByText(t('solarSystem:loading', { percent: '' })).waitFor({ state: 'detached' })
}

async function openBody(driver, bodyId) {
  await waitForScene(driver)
  const name = driver.t(`common:bodies.${bodyId}`)
  await driver.page.getByRole('button', { name, exact: true }).click()
}

async function reloadWithTextureHandler({ page, loadApp }, handleRequest) {
  await page.route(JUPITER_TEXTURE_URL, handleRequest)
  await loadApp()
}

export default [
  { name: 'solar-overview', path: PATH, run: waitForScene },
  {
    name: 'solar-zoomed',
    path: PATH,
    async run(driver) {
      await waitForScene(driver)
      await driver.page.mouse.move(160, 300)
      await driver.page.mouse.down()
      await driver.page.mouse.move(60, 190, { steps: 5 })
      await driver.page.mouse.up()
      await driver.pressControl(driver.t('solarSystem:view.zoomIn'))
      await driver.pressControl(driver.t('solarSystem:view.zoomIn'))
    },
  },
  ...BODY_IDS.map((bodyId) => ({
    name: `solar-${bodyId}`,
    path: PATH,
    run: (driver) => openBody(driver, bodyId),
  })),
  {
    name: 'solar-detail-expanded',
    path: PATH,
    scenario: 'fresh',
    async run(driver) {
      await openBody(driver, 'mars')
      await driver.pressControl(driver.t('solarSystem:detail.expand'))
    },
  },
  {
    name: 'solar-loading',
    path: PATH,
    async run(driver) {
      const request = driver.page.waitForRequest(JUPITER_TEXTURE_URL)
      await reloadWithTextureHandler(driver, () => {})
      await request
    },
  },
  {
    name: 'solar-unavailable',
    path: PATH,
    async run(driver) {
      await reloadWithTextureHandler(driver, (route) => route.fulfill({ body: 'not an image' }))
      await driver.waitForText(driver.t('solarSystem:unavailable'))
    },
  },
]
