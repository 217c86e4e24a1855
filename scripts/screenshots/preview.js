import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import path from 'node:path'
import { chromium } from 'playwright-core'
import serveDirectory from 'serve-handler'

import { createFakeServer } from '../../dev/server/createFakeServer.js'

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../dev')
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist')

const CHROMIUM_ARGUMENTS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  // SwiftShader is needed for WebGL only; the page itself draws faster without it.
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-background-networking',
  // Subpixel antialiasing would add green and blue to red text.
  '--disable-lcd-text',
]

function exportPreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
  })
}

async function serveExport() {
  const rewrites = [{ source: '**', destination: '/index.html' }]
  const server = createServer((request, response) =>
    serveDirectory(request, response, { public: EXPORT_DIRECTORY, rewrites })
  )
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return server
}

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  )
}

/** Exports and serves the browser preview, unless `url` names one that is already running. */
export async function startPreview(url) {
  if (!url) exportPreview()
  const exportServer = url ? null : await serveExport()
  const fakeServer = createFakeServer()
  await fakeServer.listen({ host: '127.0.0.1', port: 0 })
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
  })
  return {
    browser,
    url: url ?? `http://127.0.0.1:${exportServer.address().port}`,
    fakeServerPort: fakeServer.server.address().port,
    async stop() {
      await browser.close()
      exportServer?.close()
      await fakeServer.close()
    },
  }
}
