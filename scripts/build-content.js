// Validates content/ and writes content/generated/.
// `--check <category>` reports the problems of one category and writes nothing.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { CATEGORIES } from '../domain/learn/taxonomy.js'
import { createBundles } from './content/createBundles.js'
import { readLibrary } from './content/readLibrary.js'
import { validateLibrary } from './content/validateLibrary.js'

const CONTENT_DIRECTORY = path.join(import.meta.dirname, '../content')

// An unchanged file keeps its modification time, so a running bundler does not reload it.
function writeChangedFile(filePath, text) {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) return
  mkdirSync(path.dirname(filePath), { recursive: true })
  writeFileSync(filePath, text)
}

const { check: checkedCategory } = parseArgs({ options: { check: { type: 'string' } } }).values
if (checkedCategory !== undefined && !CATEGORIES.includes(checkedCategory)) {
  console.error(`--check: unknown category "${checkedCategory}"; expected ${CATEGORIES.join(', ')}`)
  process.exit(1)
}

const library = readLibrary(CONTENT_DIRECTORY, CATEGORIES)
const problems = validateLibrary(library).filter(
  ({ file }) => !checkedCategory || file.split('/')[1] === checkedCategory
)
if (problems.length > 0) {
  for (const { file, cause } of problems) console.error(`content/${file}: ${cause}`)
  process.exit(1)
}

if (checkedCategory) {
  console.log(`${checkedCategory}: no problems`)
} else {
  for (const [name, text] of Object.entries(createBundles(library))) {
    writeChangedFile(path.join(CONTENT_DIRECTORY, 'generated', name), text)
  }
}
