import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..')

/** Runs a command of node_modules/.bin offline and returns its output. Throws when it fails. */
export function runTool(name, toolArguments, { cwd = REPOSITORY_ROOT, env } = {}) {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), toolArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  })
}
