import { parseConfig } from './config.js'
import { createServer } from './createServer.js'

function readConfigOrExit() {
  try {
    return parseConfig(process.env)
  } catch (error) {
    console.error(error.message)
    process.exit(1)
  }
}

const config = readConfigOrExit()
const server = await createServer(config)
await server.listen({ host: config.HOST, port: config.PORT })

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    server.log.info({ signal }, 'Closing after the requests in progress')
    server.close()
  })
}
