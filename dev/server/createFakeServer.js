import cors from '@fastify/cors'
import Fastify from 'fastify'
import { readFile } from 'node:fs/promises'
import { setTimeout as delay } from 'node:timers/promises'
import { FETCHED_AT_HEADER } from '../../contracts/common.js'
import { buildFeedResponse, FAKE_SERVER_MODES, SLOW_RESPONSE_DELAY_MS } from './fixtures/index.js'
import { PICTURES } from './fixtures/pictures.js'

// Relative to the repository root, the working directory of every npm script.
const COVER_DIRECTORY = 'assets/covers'
const CONTROL_PATTERN = new RegExp(`^(${FAKE_SERVER_MODES.join('|')})(?:@(\\d{1,13}))?$`)

async function handleFeedRequest(request, reply) {
  const match = CONTROL_PATTERN.exec(request.params.control)
  if (!match) {
    const message = `Path must start with /<mode>[@<timeMs>]; modes: ${FAKE_SERVER_MODES.join(', ')}`
    return reply.code(400).send({ message })
  }
  const [, mode, timeMs = Date.now()] = match
  if (mode === 'hang' || mode === 'offline') {
    reply.hijack()
    if (mode === 'offline') request.socket.destroy()
    return
  }
  if (mode === 'slow') await delay(SLOW_RESPONSE_DELAY_MS)
  const { status, headers, body } = buildFeedResponse(`/${request.params['*']}`, request.query, {
    timeMs: Number(timeMs),
    mode,
    origin: `${request.protocol}://${request.host}`,
  })
  return reply.code(status).headers(headers).header('cache-control', 'no-store').send(body)
}

/** Stateless: the base URL `http://host:port/<mode>[@<timeMs>]` selects the behaviour and clock. */
export function createFakeServer() {
  const server = Fastify({ forceCloseConnections: true })
  server.register(cors, { exposedHeaders: [FETCHED_AT_HEADER] })
  for (const { cover } of PICTURES) {
    server.get(`/images/${cover}.jpg`, async (request, reply) =>
      reply.type('image/jpeg').send(await readFile(`${COVER_DIRECTORY}/${cover}.jpg`))
    )
  }
  server.get('/:control/*', handleFeedRequest)
  return server
}
