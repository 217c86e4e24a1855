// Checks what the stores will receive, without a platform SDK.
// Usage: node scripts/check-release.js [native] [bundles]   (default: both)
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkBundles } from './release/checkBundles.js'
import { checkNativeProjects } from './release/checkNativeProjects.js'

const CHECKS = { native: checkNativeProjects, bundles: checkBundles }

const requestedNames = process.argv.slice(2)
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  if (!Object.hasOwn(CHECKS, name)) {
    throw new Error(`Unknown check "${name}"; expected ${Object.keys(CHECKS).join(' or ')}`)
  }
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'space-guide-release-'))
  try {
    await CHECKS[name](temporaryDirectory)
  } finally {
    rmSync(temporaryDirectory, { recursive: true })
  }
}
