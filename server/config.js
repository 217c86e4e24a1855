import { z } from 'zod'

const originSchema = z
  .url({ protocol: /^https?$/, error: 'expected an HTTP or HTTPS origin', abort: true })
  .refine((url) => new URL(url).href === `${new URL(url).origin}/`, {
    error: 'expected an origin without a path, query or credentials',
  })

const proxyListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP address or CIDR range')
    )
  )

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  NASA_API_KEY: z.string('required; register at https://api.nasa.gov or use DEMO_KEY'),
  LAUNCH_LIBRARY_API_KEY: z.string().optional(),
  LIBRETRANSLATE_API_KEY: z.string().optional(),
  APOD_URL: originSchema.default('https://science.nasa.gov'),
  NEOWS_URL: originSchema.default('https://api.nasa.gov'),
  SWPC_URL: originSchema.default('https://services.swpc.noaa.gov'),
  CELESTRAK_URL: originSchema.default('https://celestrak.org'),
  LAUNCH_LIBRARY_URL: originSchema.default('https://ll.thespacedevs.com'),
  LIBRETRANSLATE_URL: originSchema.optional(),
})

/** An empty variable counts as unset. The error names variables but never their values. */
export function parseConfig(environment) {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value)
  const { data, error } = configSchema.safeParse(Object.fromEntries(variables))
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`)
    throw new Error(['Invalid configuration:', ...lines].join('\n'))
  }
  return data
}
