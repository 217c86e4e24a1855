// Starts the fake server, then Expo on the dev entry. Arguments go to `expo start`.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'

import { createFakeServer } from './server/createFakeServer.js'

const server = createFakeServer()
// Every interface, as Expo does, so that a phone on the same network reaches it.
await server.listen({ host: '0.0.0.0', port: 0 })
const { port } = server.server.address()
console.log(`Fake feed server on port ${port}`)

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli')
const expo = spawn(
  process.execPath,
  [expoCli, 'start', import.meta.dirname, '--dev-client', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_FAKE_SERVER_PORT: String(port),
    },
  }
)
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal))
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0))
