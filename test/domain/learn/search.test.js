import { createSearchEntry, findExcerpt, searchEntries } from '../../../domain/learn/search.js'

function buildArticle(id, title, text) {
  return { id, title, blocks: [{ type: 'paragraph', spans: [text] }] }
}

const ARTICLES = [
  buildArticle('eye', 'Voir la nuit', 'L’œil s’adapte. Une étoile apparaît, puis une nébuleuse.'),
  buildArticle('nebula', 'Les nébuleuses', 'Un nuage de gaz à 1 300 années-lumière.'),
]
const ENTRIES = ARTICLES.map(createSearchEntry)

test.each(['étoile', 'ETOILE', '  eto ', "l'oeil", 'etoile nuit'])(
  '"%s" finds a word of the body',
  (query) => {
    expect(searchEntries(ENTRIES, query)).toEqual(['eye'])
  }
)

test('a title match ranks above a body match', () => {
  expect(searchEntries(ENTRIES, 'nebuleuse')).toEqual(['nebula', 'eye'])
})

test.each(['etoile gaz', 'toile', '.*', ''])('"%s" finds nothing', (query) => {
  expect(searchEntries(ENTRIES, query)).toEqual([])
})

test('findExcerpt returns the sentence that matches', () => {
  expect(findExcerpt(ARTICLES[0].blocks, 'ETOILE')).toBe('Une étoile apparaît, puis une nébuleuse.')
})
