import { normalizeSearchText } from '../../utils/text.js'
import { getBodyText } from './articleText.js'

export const MAX_QUERY_LENGTH = 100

function splitWords(text) {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? []
}

/** Distinct words, most frequent first, each after a space so that `includes` matches prefixes. */
function listKeywords(text) {
  const countsByWord = new Map()
  for (const word of splitWords(text)) countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1)
  return [...countsByWord]
    .sort((first, second) => second[1] - first[1])
    .map(([word]) => ` ${word}`)
    .join('')
}

export function createSearchEntry({ id, title, blocks }) {
  return {
    id,
    titleKeywords: listKeywords(title),
    keywords: listKeywords(`${title}\n${getBodyText(blocks)}`),
  }
}

function getPrefixes(query) {
  return splitWords(query.slice(0, MAX_QUERY_LENGTH)).map((word) => ` ${word}`)
}

/** Ids of the entries that have a word starting with each word of `query`, best match first. */
export function searchEntries(entries, query) {
  const prefixes = getPrefixes(query)
  if (prefixes.length === 0) return []
  return entries
    .filter(({ keywords }) => prefixes.every((prefix) => keywords.includes(prefix)))
    .map(({ id, titleKeywords, keywords }) => ({
      id,
      titleMatchCount: prefixes.filter((prefix) => titleKeywords.includes(prefix)).length,
      // Keywords are ordered by frequency, so a low offset means a frequent word.
      offsetSum: prefixes.reduce((sum, prefix) => sum + keywords.indexOf(prefix), 0),
    }))
    .sort(
      (first, second) =>
        second.titleMatchCount - first.titleMatchCount || first.offsetSum - second.offsetSum
    )
    .map(({ id }) => id)
}

/** The first sentence of the body that matches the longest word of `query`, or `null`. */
export function findExcerpt(blocks, query) {
  const [longestPrefix] = getPrefixes(query).sort((first, second) => second.length - first.length)
  const paragraphs = blocks.filter(({ type }) => type === 'paragraph')
  const sentences = getBodyText(paragraphs).split(/(?<=[.!?]) |\n/)
  return sentences.find((text) => ` ${splitWords(text).join(' ')}`.includes(longestPrefix)) ?? null
}
