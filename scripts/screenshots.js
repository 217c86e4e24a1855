// Writes screenshots/<language>-<theme>/<scene>.png, and fails on a console error or a failed audit.
// Options: --only <regex> --languages en,fr --themes day,night --size 320x568 --url <running preview>
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { LANGUAGES } from '../domain/learn/taxonomy.js'
import { auditAccessibility, auditNightPixels, auditTextFit } from './screenshots/audits.js'
import { startPreview } from './screenshots/preview.js'

const DEFAULT_SIZE = '390x844'
const SETTLE_DURATION_MS = 700

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: LANGUAGES.join() },
    themes: { type: 'string', default: 'day,night' },
    size: { type: 'string', default: DEFAULT_SIZE },
    url: { type: 'string' },
    workers: { type: 'string', default: '2' },
  },
})

// These import the generated content, which exists once the preview has been built.
const preview = await startPreview(options.url)
const { openScene } = await import('./screenshots/openScene.js')
const scenesDirectory = new URL('screenshots/scenes/', import.meta.url)
const sceneModules = await Promise.all(
  readdirSync(scenesDirectory).map((fileName) => import(new URL(fileName, scenesDirectory)))
)
const scenes = sceneModules
  .flatMap((sceneModule) => sceneModule.default)
  .filter(({ name }) => new RegExp(options.only).test(name))

function getOutputPath({ scene, language, theme }) {
  const sizeSuffix = options.size === DEFAULT_SIZE ? '' : `-${options.size}`
  return path.join('screenshots', `${language}-${theme}${sizeSuffix}`, `${scene.name}.png`)
}

async function captureScene(job) {
  const { scene, language, theme } = job
  const [width, height] = options.size.split('x').map(Number)
  const driver = await openScene(preview, scene, { language, theme, viewport: { width, height } })
  const { page } = driver
  const problems = []
  page.on('pageerror', (error) => problems.push(error.stack))
  page.on('console', (message) => {
    // The browser itself logs the failed requests that error scenes provoke.
    const isFeedFailure = message.location().url.includes(`:${preview.fakeServerPort}/`)
    if (message.type() === 'error' && !isFeedFailure) problems.push(message.text())
  })
  try {
    await driver.loadApp()
    await scene.run?.(driver)
    await page.waitForTimeout(SETTLE_DURATION_MS)
  } catch (error) {
    problems.push(error.message)
  }
  const screenshot = await page.screenshot({ path: getOutputPath(job), caret: 'hide' })
  if (theme === 'night') problems.push(...(await auditNightPixels(screenshot)))
  problems.push(...(await auditAccessibility(page, theme)), ...(await auditTextFit(page)))
  await driver.close()
  return problems
}

const jobs = options.languages
  .split(',')
  .flatMap((language) => options.themes.split(',').map((theme) => ({ language, theme })))
  .flatMap((variant) => scenes.map((scene) => ({ scene, ...variant })))
  .filter(({ scene, theme }) => theme === (scene.theme ?? theme))
const jobCount = jobs.length
let failureCount = 0

async function runWorker() {
  while (jobs.length > 0) {
    const job = jobs.shift()
    const problems = await captureScene(job)
    for (const problem of new Set(problems)) console.error(`${getOutputPath(job)}: ${problem}`)
    if (problems.length > 0) failureCount++
  }
}

await Promise.all(Array.from({ length: Number(options.workers) }, runWorker))
await preview.stop()
console.log(`${jobCount - failureCount} passed, ${failureCount} failed`)
process.exit(failureCount > 0 || jobCount === 0 ? 1 : 0)
