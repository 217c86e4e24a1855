import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { waitUntil } from './support/startTestServer.js'
import { respondNormally, startUpstream } from './support/startUpstream.js'

let upstream
beforeEach(async () => {
  upstream = await startUpstream()
})
afterEach(() => upstream.close())

test('an invalid configuration exits with code 1 and names the variable', () => {
  const { status, stderr } = spawnSync(process.execPath, ['server/index.js'], {
    env: { ...upstream.environment, PORT: 'eighty' },
    encoding: 'utf8',
  })
  expect(status).toBe(1)
  expect(stderr).toMatch(/^Invalid configuration:\n {2}PORT: /)
})

test('SIGTERM completes the request in progress and exits with code 0', async () => {
  const child = spawn(process.execPath, ['server/index.js'], {
    env: { ...upstream.environment, PORT: '0' },
  })
  const exit = once(child, 'exit')
  let output = ''
  child.stdout.on('data', (chunk) => (output += chunk))
  await waitUntil(() => output.includes('listening'))

  upstream.setResponder(async (response, request) => {
    child.kill('SIGTERM')
    await waitUntil(() => output.includes('SIGTERM'))
    respondNormally(response, request)
  })
  const response = await fetch(`${output.match(/http:[^"]+/)[0]}/launches`)

  expect(await response.json()).toHaveLength(20)
  expect(await exit).toEqual([0, null])
})
