import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { parseArticle } from '../../scripts/content/parseArticle.js'
import { readLibrary } from '../../scripts/content/readLibrary.js'
import { validateLibrary } from '../../scripts/content/validateLibrary.js'

const INDEX_FILE = 'articles/galaxies/index.json'
const ENGLISH_FILE = 'articles/galaxies/andromeda/en.md'
const FRENCH_FILE = 'articles/galaxies/andromeda/fr.md'
const QUESTIONS_FILE = 'questions/galaxies/beginner.json'

let directory

beforeEach(() => {
  directory = mkdtempSync(path.join(os.tmpdir(), 'content-'))
  for (const name of ['articles/galaxies', 'questions/galaxies']) {
    cpSync(path.join('content', name), path.join(directory, name), { recursive: true })
  }
})
afterEach(() => rmSync(directory, { recursive: true }))

const readText = (file) => readFileSync(path.join(directory, file), 'utf8')
const writeText = (file, text) => writeFileSync(path.join(directory, file), text)

function editJson(file, edit) {
  const data = JSON.parse(readText(file))
  edit(data)
  writeText(file, JSON.stringify(data))
}

function expectProblem(file, cause) {
  expect(validateLibrary(readLibrary(directory, ['galaxies']))).toContainEqual({
    file,
    cause: expect.stringContaining(cause),
  })
}

test('a missing translation is rejected', () => {
  rmSync(path.join(directory, FRENCH_FILE))
  expectProblem(FRENCH_FILE, 'file is missing')
})

test('a truncated translation is rejected', () => {
  writeText(FRENCH_FILE, readText(FRENCH_FILE).slice(0, 1500))
  expectProblem(FRENCH_FILE, 'is truncated')
})

test('a translation that copies the English is rejected', () => {
  writeText(FRENCH_FILE, readText(ENGLISH_FILE))
  expectProblem(FRENCH_FILE, 'is a copy of the English')
})

test('a link to an unknown article is rejected', () => {
  writeText(ENGLISH_FILE, `${readText(ENGLISH_FILE)}\n[More](article:vulcan)\n`)
  expectProblem(ENGLISH_FILE, 'broken link to "vulcan"')
})

test('HTML in an article is rejected', () => {
  writeText(ENGLISH_FILE, `${readText(ENGLISH_FILE)}\n<p>More</p>\n`)
  expectProblem(ENGLISH_FILE, 'unsupported Markdown block (html)')
})

test('a duplicate article id is rejected', () => {
  editJson(INDEX_FILE, (entries) => (entries[1] = entries[0]))
  expectProblem(INDEX_FILE, 'duplicate id')
})

test('a course of 23 articles is rejected', () => {
  editJson(INDEX_FILE, (entries) => entries.pop())
  expectProblem(INDEX_FILE, 'has 23 articles; expected 24')
})

test('a free article above Beginner level is rejected', () => {
  editJson(INDEX_FILE, (entries) => (entries[6].isPro = false))
  expectProblem(INDEX_FILE, 'expected isPro true')
})

test.each([
  ['has 4 questions on', (questions) => questions.pop()],
  ['duplicate id', ([first, second]) => (second.id = first.id)],
  ['duplicate prompt.it', ([first, second]) => (second.prompt.it = first.prompt.it.toUpperCase())],
  ['options.es are not four distinct texts', ([{ options }]) => (options.es[1] = options.es[0])],
  ['prompt.fr is a copy of the English', ([{ prompt }]) => (prompt.fr = prompt.en)],
  ['explanation.fr is truncated', ([{ explanation }]) => (explanation.fr = 'Parce que')],
  ['at [0].correctIndex', ([first]) => (first.correctIndex = 4)],
  ['at [0].prompt.it', ([first]) => delete first.prompt.it],
  [
    'en: the correct option is the longest in 30 of 30',
    (questions) =>
      questions.forEach(({ options, correctIndex }) => (options.en[correctIndex] = 'x'.repeat(90))),
  ],
])('a question file is rejected with "%s"', (cause, edit) => {
  editJson(QUESTIONS_FILE, edit)
  expectProblem(QUESTIONS_FILE, cause)
})

test('a byte order mark and CRLF line ends give the same article', () => {
  const expectedArticle = parseArticle(readText(FRENCH_FILE))
  writeText(FRENCH_FILE, `\ufeff${readText(FRENCH_FILE).replaceAll('\n', '\r\n')}`)

  const { articles } = readLibrary(directory, ['galaxies'])

  expect(articles.find(({ id }) => id === 'andromeda').versions.fr).toEqual(expectedArticle)
})
