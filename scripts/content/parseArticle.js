import { marked } from 'marked'

import { applyTypography } from './typography.js'

const ARTICLE_LINK_PREFIX = 'article:'
const MAX_TABLE_COLUMN_COUNT = 3

function parseSpan(token) {
  if (token.type === 'text' || token.type === 'escape') {
    return applyTypography(token.text.replaceAll('\n', ' '))
  }
  if (token.type === 'strong' || token.type === 'em') {
    return { type: token.type, spans: parseSpans(token) }
  }
  if (token.type === 'link' && token.href.startsWith(ARTICLE_LINK_PREFIX)) {
    const articleId = token.href.slice(ARTICLE_LINK_PREFIX.length)
    return { type: 'link', articleId, spans: parseSpans(token) }
  }
  throw new Error(`unsupported inline Markdown (${token.type}): ${token.raw}`)
}

function parseSpans({ tokens }) {
  return tokens.map(parseSpan)
}

function parseSingleParagraph({ tokens, raw }) {
  const contentTokens = tokens.filter(({ type }) => type !== 'space')
  if (contentTokens.length !== 1 || !['text', 'paragraph'].includes(contentTokens[0].type)) {
    throw new Error(`expected one paragraph in a list item or quote: ${raw.slice(0, 60)}`)
  }
  return parseSpans(contentTokens[0])
}

function parseBlock(token) {
  if (token.type === 'paragraph') return { type: 'paragraph', spans: parseSpans(token) }
  if (token.type === 'heading' && token.depth === 2) {
    return { type: 'heading', spans: parseSpans(token) }
  }
  if (token.type === 'blockquote') return { type: 'quote', spans: parseSingleParagraph(token) }
  if (token.type === 'list') {
    return { type: 'list', isOrdered: token.ordered, items: token.items.map(parseSingleParagraph) }
  }
  if (token.type === 'table') {
    if (token.header.length > MAX_TABLE_COLUMN_COUNT) {
      throw new Error(
        `table has ${token.header.length} columns; the limit is ${MAX_TABLE_COLUMN_COUNT}`
      )
    }
    return { type: 'table', rows: [token.header, ...token.rows].map((row) => row.map(parseSpans)) }
  }
  throw new Error(`unsupported Markdown block (${token.type}): ${token.raw.slice(0, 60)}`)
}

/** Converts Markdown to `{ title, blocks }`, so that the app ships no Markdown parser. */
export function parseArticle(markdown) {
  const [titleToken, ...bodyTokens] = marked.lexer(markdown).filter(({ type }) => type !== 'space')
  if (titleToken?.type !== 'heading' || titleToken.depth !== 1) {
    throw new Error('expected "# Title" on the first line')
  }
  return {
    title: applyTypography(titleToken.text.replaceAll('\\*', '*')),
    blocks: bodyTokens.map(parseBlock),
  }
}
