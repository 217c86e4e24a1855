import rateLimit from '@fastify/rate-limit'
import Fastify, { LogController } from 'fastify'
import { STATUS_CODES } from 'node:http'
import { APOD_LANGUAGE, APOD_PATH, TRANSLATION_PATH } from '../contracts/apod.js'
import { FEEDS } from '../contracts/feeds.js'
import { MINUTE_MS, SECOND_MS } from '../utils/time.js'
import { createApodCaches, getTranslationKey } from './apodCaches.js'
import { FeedError } from './errors.js'
import { createFeedCaches } from './feedCaches.js'
import { parseDateParameter, parseLanguageParameter } from './parameters.js'
import { sendCachedResponse } from './sendCachedResponse.js'
import { createUpstreamClients } from './upstreamClients.js'

const DEFAULT_TIMEOUTS = {
  // The app abandons a request after 10 s.
  responseMs: 8 * SECOND_MS,
  upstreamMs: 20 * SECOND_MS,
  translationMs: 2 * MINUTE_MS,
}

function handleError(error, request, reply) {
  const isExpected = error instanceof FeedError || error.statusCode < 500
  if (!isExpected) request.log.error(error)
  const statusCode = isExpected ? error.statusCode : 500
  const message = isExpected ? error.message : 'Unexpected server error'
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store')
  reply.header('access-control-allow-origin', '*')
  reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message })
}

function registerRoutes(server, context, responseTimeoutMs) {
  const { getTimeMs } = context
  const feedCaches = createFeedCaches(context)
  const { apodCache, translationCache } = createApodCaches(context)

  function addCachedRoute(path, cache, getKey) {
    server.get(path, (request, reply) => {
      const key = getKey(request.query)
      return sendCachedResponse(request, reply, {
        cache,
        key,
        timeoutMs: responseTimeoutMs,
        getTimeMs,
      })
    })
  }

  for (const [feedKey, { path }] of Object.entries(FEEDS)) {
    addCachedRoute(path, feedCaches[feedKey], () => feedKey)
  }
  addCachedRoute(APOD_PATH, apodCache, ({ date }) => parseDateParameter(date, getTimeMs()))
  addCachedRoute(TRANSLATION_PATH, translationCache, (query) => {
    const lang = parseLanguageParameter(query.lang)
    const date = parseDateParameter(query.date, getTimeMs())
    if (lang !== APOD_LANGUAGE && !context.clients.libreTranslate) {
      throw new FeedError('Translation is unavailable: LIBRETRANSLATE_URL is not set')
    }
    return getTranslationKey(date, lang)
  })
  server.get('/health', { config: { rateLimit: false } }, (request, reply) =>
    reply.header('cache-control', 'no-store').send({ status: 'ok' })
  )
}

export async function createServer(
  config,
  { getTimeMs = Date.now, timeouts = DEFAULT_TIMEOUTS, logStream } = {}
) {
  const server = Fastify({
    trustProxy: config.TRUSTED_PROXIES ?? false,
    requestTimeout: 10 * SECOND_MS,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so they need no child logger.
    childLoggerFactory: (logger) => logger,
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      // The default serializer includes the client address.
      serializers: { req: ({ method }) => ({ method }) },
    },
  })
  await server.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // A CDN would serve one client's counters to all others.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  })
  server.setErrorHandler(handleError)

  // A keep-alive connection that is busy when closing starts would otherwise delay the exit by 72 s.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1
  })
  const closeController = new AbortController()
  server.addHook('onClose', async () => closeController.abort())
  const closeSignal = closeController.signal
  const clients = createUpstreamClients(config, { timeouts, getTimeMs, closeSignal })
  registerRoutes(server, { config, clients, getTimeMs, log: server.log }, timeouts.responseMs)
  return server
}
