import { load } from 'cheerio/slim'
import { z } from 'zod'
import { apodSchema } from '../../contracts/apod.js'
import { FeedError, UpstreamError } from '../errors.js'
import { convertCredit, convertExplanation, convertTitle } from './apodText.js'
import { parseUpstreamValue } from './validation.js'

const NASA_ORIGIN = 'https://science.nasa.gov'
const PLACEHOLDER_PATH_SUFFIX = '/misc/news-thumbnail.png'
const ORIGINAL_PATH_PREFIX = '/content/dam/'
const RESIZING_PATH_PREFIX = '/dynamicimage/assets/'
const PHONE_WIDTH_PIXELS = 1280
const ZOOM_WIDTH_PIXELS = 2560

const textOrEmptySchema = z.string().catch('')

const entrySchema = z.object({
  date: z.string(),
  title: z.string(),
  permalink: textOrEmptySchema,
  media_type: z.string().nullish(),
  explanation: z.string(),
  credit: textOrEmptySchema,
  copyright: textOrEmptySchema,
  hdurl: textOrEmptySchema,
  basic_html: textOrEmptySchema,
})

function getEntryPath(date) {
  return `/wp-json/wp/v2/apod-basic/${date.slice(2).replaceAll('-', '')}`
}

/** Resolves relative addresses and upgrades HTTP. Returns null for anything else. */
function parseHttpsUrl(address) {
  const url = address ? URL.parse(address, NASA_ORIGIN) : null
  if (url?.protocol === 'http:') url.protocol = 'https:'
  return url?.protocol === 'https:' ? url : null
}

function findImageUrl(entry) {
  return [entry.hdurl, load(entry.basic_html)('img').attr('src')]
    .map(parseHttpsUrl)
    .find((url) => url && !url.pathname.endsWith(PLACEHOLDER_PATH_SUFFIX))
}

// Both path prefixes address the same files, but the resizing one responds 404 for a GIF.
function getResizedUrl(url, widthPixels) {
  const prefix = [ORIGINAL_PATH_PREFIX, RESIZING_PATH_PREFIX].find((pathPrefix) =>
    url.pathname.startsWith(pathPrefix)
  )
  if (!prefix) return url.href
  const filePath = url.pathname.slice(prefix.length)
  return /\.gif$/i.test(filePath)
    ? `${url.origin}${ORIGINAL_PATH_PREFIX}${filePath}`
    : `${url.origin}${RESIZING_PATH_PREFIX}${filePath}?w=${widthPixels}`
}

/** Any entry that is not a plain image is presented as a video, which links to NASA's page. */
function mapMedia(entry) {
  const imageUrl = findImageUrl(entry)
  const phoneUrl = imageUrl ? getResizedUrl(imageUrl, PHONE_WIDTH_PIXELS) : null
  if (imageUrl && (entry.media_type ?? 'image') === 'image') {
    const hdUrl = getResizedUrl(imageUrl, ZOOM_WIDTH_PIXELS)
    return { mediaType: 'image', url: phoneUrl, hdUrl, thumbnailUrl: null }
  }
  const url = parseHttpsUrl(entry.permalink || `${getEntryPath(entry.date)}/html`)?.href
  return { mediaType: 'video', url, hdUrl: null, thumbnailUrl: phoneUrl }
}

export function mapApod(body, date, fetchedAt) {
  const entry = parseUpstreamValue(entrySchema, body, 'The APOD entry')
  if (entry.date !== date) {
    throw new UpstreamError(`APOD date mismatch: expected ${date}, received ${entry.date}`)
  }
  const apod = {
    date,
    title: convertTitle(entry.title),
    explanation: convertExplanation(entry.explanation),
    ...mapMedia(entry),
    credit: convertCredit(entry.credit || entry.copyright),
    fetchedAt,
  }
  return parseUpstreamValue(apodSchema, apod, 'The APOD entry')
}

export function createUnpublishedError(date, retryTimeMs) {
  return new FeedError(`No entry is published for date ${date}`, { statusCode: 404, retryTimeMs })
}

export async function fetchApod(client, date, fetchedAt) {
  try {
    const body = await client.fetchJson(getEntryPath(date))
    return mapApod(body, date, fetchedAt)
  } catch (error) {
    throw error.upstreamStatus === 404 ? createUnpublishedError(date) : error
  }
}
