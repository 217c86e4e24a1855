import { setTimeout as delay } from 'node:timers/promises'
import { parseConfig } from '../../../server/config.js'
import { createServer } from '../../../server/createServer.js'
import { startUpstream } from './startUpstream.js'
import { START_TIME_MS } from './upstreamBodies.js'

const LONG_TIMEOUTS = { responseMs: 30_000, upstreamMs: 30_000, translationMs: 30_000 }

const cleanupFunctions = []
afterEach(() => Promise.all(cleanupFunctions.splice(0).map((cleanUp) => cleanUp())))

export async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await delay(5)
}

/** The real server over HTTP, with a loopback upstream and a manual clock. */
export async function startTestServer({ environment, timeouts } = {}) {
  const upstream = await startUpstream()
  const logLines = []
  let timeMs = START_TIME_MS
  const server = await createServer(parseConfig({ ...upstream.environment, ...environment }), {
    getTimeMs: () => timeMs,
    timeouts: { ...LONG_TIMEOUTS, ...timeouts },
    logStream: { write: (line) => logLines.push(line) },
  })
  const origin = await server.listen({ host: '127.0.0.1', port: 0, backlog: 2048 })
  logLines.length = 0
  cleanupFunctions.push(async () => {
    await server.close()
    upstream.close()
  })

  async function fetchRoute(path, headers) {
    const response = await fetch(origin + path, { headers })
    const text = await response.text()
    const body = text ? JSON.parse(text) : undefined
    return { status: response.status, headers: Object.fromEntries(response.headers), body }
  }

  function advanceClock(durationMs) {
    timeMs += durationMs
  }

  return { origin, fetchRoute, advanceClock, upstream, logLines }
}
