import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { runTool } from './runTool.js'

const PLATFORMS = ['ios', 'android']
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server|scripts)\//
// Only the compiled style sheet spells this name out.
const COMPILED_STYLE_MARKER = '--color-on-accent'

function exportBundles(outputDirectory, serverUrl) {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform])
  runTool(
    'expo',
    ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      env: { EXPO_PUBLIC_API_URL: serverUrl },
    }
  )
}

/** Exports the production bundles to `outputDirectory`, checks their sources and prints sizes. */
export function checkBundles(outputDirectory) {
  assert.throws(
    () => exportBundles(outputDirectory, 'http://feeds.invalid'),
    /A release build needs EXPO_PUBLIC_API_URL/
  )
  exportBundles(outputDirectory, 'https://feeds.invalid')

  const readJson = (filePath) => JSON.parse(readFileSync(path.join(outputDirectory, filePath)))
  function formatTotalSize(filePaths) {
    const sizes = filePaths.map((filePath) => statSync(path.join(outputDirectory, filePath)).size)
    return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`
  }

  for (const platform of PLATFORMS) {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
    const { sources } = readJson(`${bundle}.map`)
    // Confirms that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
    assert.ok(
      sources.some((source) => /^\/?services\/billing\.js$/.test(source)),
      `The ${platform} source map does not list services/billing.js`
    )
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      []
    )
    assert.ok(
      readFileSync(path.join(outputDirectory, bundle)).includes(COMPILED_STYLE_MARKER),
      `The ${platform} bundle has no compiled NativeWind styles`
    )
    const assetPaths = [...new Set(assets.map((asset) => asset.path))]
    console.log(
      `${platform}: ${formatTotalSize([bundle])} of bytecode from ${sources.length} modules, ` +
        `${formatTotalSize(assetPaths)} in ${assetPaths.length} assets`
    )
  }
}
