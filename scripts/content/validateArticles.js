import { getBodyText, listSpanGroups } from '../../domain/learn/articleText.js'
import { LANGUAGES } from '../../domain/learn/taxonomy.js'

const MAX_TITLE_LENGTH = 52
const MIN_WORD_COUNT = 350
const MAX_WORD_COUNT = 600
const MIN_HEADING_COUNT = 2
const MAX_HEADING_COUNT = 4
// French, Spanish and Italian run longer than English, so a shorter text has lost something.
const MIN_TRANSLATION_LENGTH_RATIO = 0.9
const MIN_COPIED_TEXT_LENGTH = 60

export function countWords(blocks) {
  return getBodyText(blocks).split(/\s+/).length
}

function listLinkTargets(spans) {
  return spans
    .filter((span) => typeof span !== 'string')
    .flatMap((span) => (span.type === 'link' ? [span.articleId] : listLinkTargets(span.spans)))
}

function listArticleLinks({ blocks }) {
  return listSpanGroups(blocks).flatMap(listLinkTargets).sort()
}

function describeStructure({ blocks }) {
  return blocks.map(({ type, items, rows }) => type + ((items ?? rows)?.length ?? '')).join(', ')
}

function* validateEnglish({ blocks }) {
  const wordCount = countWords(blocks)
  if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) {
    yield `has ${wordCount} words; expected ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT}`
  }
  const headingCount = blocks.filter(({ type }) => type === 'heading').length
  if (headingCount < MIN_HEADING_COUNT || headingCount > MAX_HEADING_COUNT) {
    yield `has ${headingCount} headings; expected ${MIN_HEADING_COUNT} to ${MAX_HEADING_COUNT}`
  }
}

function* validateTranslation(translation, english) {
  const [text, englishText] = [translation, english].map(({ blocks }) => getBodyText(blocks))
  if (text.length < englishText.length * MIN_TRANSLATION_LENGTH_RATIO) {
    yield `is truncated: ${text.length} characters against ${englishText.length} in English`
  }
  if (describeStructure(translation) !== describeStructure(english)) {
    yield `has blocks (${describeStructure(translation)}); expected (${describeStructure(english)})`
  }
  const copiedLine = text
    .split('\n')
    .find((line) => line.length >= MIN_COPIED_TEXT_LENGTH && englishText.includes(line))
  if (copiedLine) yield `is a copy of the English: "${copiedLine.slice(0, 60)}…"`
  if (String(listArticleLinks(translation)) !== String(listArticleLinks(english))) {
    yield `links to [${listArticleLinks(translation)}]; expected [${listArticleLinks(english)}]`
  }
}

function* validateVersion(article, language, articleIds) {
  const version = article.versions[language]
  if (version.title.length > MAX_TITLE_LENGTH) {
    yield `title has ${version.title.length} characters; the limit is ${MAX_TITLE_LENGTH}`
  }
  for (const targetId of listArticleLinks(version)) {
    if (!articleIds.has(targetId) || targetId === article.id) yield `broken link to "${targetId}"`
  }
  if (language === 'en') yield* validateEnglish(version)
  else yield* validateTranslation(version, article.versions.en)
}

/** Yields `{ file, cause }` for each rule that an article breaks. */
export function* validateArticles({ articles }) {
  const articleIds = new Set(articles.map(({ id }) => id))
  const seenIds = new Set()
  for (const article of articles) {
    const indexFile = `articles/${article.category}/index.json`
    if (seenIds.has(article.id)) yield { file: indexFile, cause: `duplicate id "${article.id}"` }
    seenIds.add(article.id)
    if (article.isPro === (article.level === 'beginner')) {
      yield { file: indexFile, cause: `"${article.id}": expected isPro ${!article.isPro}` }
    }
    for (const language of LANGUAGES) {
      for (const cause of validateVersion(article, language, articleIds)) {
        yield { file: `${article.directory}/${language}.md`, cause }
      }
    }
  }
}
