import { readdirSync, readFileSync } from 'node:fs'

import { LANGUAGES } from '../../domain/learn/taxonomy.js'
import { createI18n } from '../../localization/i18n.js'

const SOURCE_DIRECTORIES = ['components', 'domain', 'navigation', 'screens', 'services', 'state']
const PLURAL_SUFFIX = /_(one|other)$/

function flattenTexts(node, prefix) {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`)
  )
}

function getTextsByKey(language) {
  const namespaces = Object.entries(createI18n(language).getDataByLanguage(language))
  return Object.fromEntries(namespaces.flatMap(([name, node]) => flattenTexts(node, `${name}:`)))
}

const englishTexts = getTextsByKey('en')
const keys = [...new Set(Object.keys(englishTexts).map((key) => key.replace(PLURAL_SUFFIX, '')))]

// Every `namespace:key` literal in the source. `${…}` in a template matches one key segment.
function listKeyUses() {
  const namespaces = Object.keys(createI18n('en').getDataByLanguage('en'))
  const literalPattern = new RegExp(
    `['\`]((?:${namespaces.join('|')}):(?:[\\w.-]|\\$\\{[^}]+\\})+)['\`]`,
    'g'
  )
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.js'))
      .flatMap((fileName) => [
        ...readFileSync(`${directory}/${fileName}`, 'utf8').matchAll(literalPattern),
      ])
  ).map(([, literal]) => ({
    literal,
    pattern: new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
  }))
}

const keyUses = listKeyUses()

function listPlaceholders(text) {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort()
}

test('every key that the source uses exists', () => {
  const missingUses = keyUses.filter(({ pattern }) => !keys.some((key) => pattern.test(key)))

  expect(missingUses.map(({ literal }) => literal)).toEqual([])
})

test('every key is used by the source', () => {
  expect(keys.filter((key) => !keyUses.some(({ pattern }) => pattern.test(key)))).toEqual([])
})

test('every plural has both its forms', () => {
  const stems = Object.keys(englishTexts)
    .filter((key) => PLURAL_SUFFIX.test(key))
    .map((key) => key.replace(PLURAL_SUFFIX, ''))

  expect(
    stems.filter((stem) => !englishTexts[`${stem}_one`] || !englishTexts[`${stem}_other`])
  ).toEqual([])
})

test.each(LANGUAGES.slice(1))('%s has the keys and placeholders of English', (language) => {
  const describeTexts = (texts) =>
    Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, listPlaceholders(text)]))

  expect(describeTexts(getTextsByKey(language))).toEqual(describeTexts(englishTexts))
})
