import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { buildUpstreamBody, NASA_API_KEY } from './upstreamBodies.js'

export function respondNormally(response, request) {
  const body = buildUpstreamBody(request)
  response.end(typeof body === 'string' ? body : JSON.stringify(body))
}

export function respondWithStatus(status, headers) {
  return (response) => response.writeHead(status, headers).end('{}')
}

/** One loopback server that stands in for every provider; `environment` directs all of them to it. */
export async function startUpstream() {
  const requests = []
  let override

  const server = createServer(async (message, response) => {
    const { pathname: path, searchParams } = new URL(message.url, 'http://127.0.0.1')
    const body = JSON.parse((await text(message)) || 'null')
    const request = {
      path,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
      body,
    }
    requests.push(request)
    const respond = override && path.startsWith(override.path) ? override.respond : respondNormally
    respond(response, request)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${server.address().port}`

  return {
    environment: {
      NASA_API_KEY,
      APOD_URL: origin,
      NEOWS_URL: origin,
      SWPC_URL: origin,
      CELESTRAK_URL: origin,
      LAUNCH_LIBRARY_URL: origin,
      LIBRETRANSLATE_URL: origin,
    },
    /** `respond(response, request)` then handles every request whose path starts with `path`. */
    setResponder(respond, path = '/') {
      override = { respond, path }
    },
    getRequests: (path = '/') => requests.filter((request) => request.path.startsWith(path)),
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
