import { parseConfig } from '../../server/config.js'

const REQUIRED_VARIABLES = { NASA_API_KEY: 'key' }

test('parseConfig listens on loopback and trusts no proxy by default', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, PORT: '' })
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 })
  expect(config.TRUSTED_PROXIES).toBeUndefined()
})

test('parseConfig splits TRUSTED_PROXIES', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '10.0.0.0/8, ::1' })
  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1'])
})

test.each([
  ['NASA_API_KEY', ' '],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', 'many'],
  ['TRUSTED_PROXIES', 'true'],
  ['APOD_URL', 'not a URL'],
  ['SWPC_URL', 'ftp://127.0.0.1'],
  ['LIBRETRANSLATE_URL', 'http://127.0.0.1:5000/translate'],
])('parseConfig rejects %s="%s" by name', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`  ${name}: `)
})
