import { z } from 'zod'
import { APOD_LANGUAGE } from '../../contracts/apod.js'
import { parseUpstreamValue } from './validation.js'

const responseSchema = z.object({ translatedText: z.string().trim().min(1) })

export function mapTranslation(body) {
  return parseUpstreamValue(responseSchema, body, 'The LibreTranslate response').translatedText
}

export async function fetchTranslation(client, text, lang, apiKey) {
  const request = { q: text, source: APOD_LANGUAGE, target: lang, format: 'text', api_key: apiKey }
  const body = await client.fetchJson('/translate', {
    method: 'POST',
    body: JSON.stringify(request),
  })
  return mapTranslation(body)
}
