import { execFileSync } from 'node:child_process'

export default function buildContent() {
  execFileSync(process.execPath, ['scripts/build-content.js'], { stdio: 'inherit' })
}
