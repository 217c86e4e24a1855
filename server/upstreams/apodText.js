// Converts the HTML fields of an APOD entry to plain text.
import { load } from 'cheerio/slim'

const PARAGRAPH_BREAK = /(?:<br\s*\/?>\s*){2,}|<\/?p\b[^>]*>/i
const STARTS_WITH_BOLD = /^\s*<(b|strong)\b/i
const EXPLANATION_LABELS = /^(Explanation\s*:\s*)+/i
const TEASER = /\s*Tomorrow['’]s\s+picture\s*:.*$/is
const CREDIT_LABEL = /^((Image|Video|Illustration) )?Credits?( (&|and) Copyright)?\s*:\s*/i
const TITLE_PREFIX = /^APOD: \d{4} \w+ \d{1,2} [–-] /

function extractText($) {
  $('script, style').remove()
  $('br').replaceWith(' ')
  return $.text()
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;)](?!\d))|(?<=\() /g, '')
    .trim()
}

export function convertTitle(html) {
  return extractText(load(html)).replace(TITLE_PREFIX, '')
}

export function convertExplanation(html) {
  const [firstParagraph = '', ...laterParagraphs] = html
    .split(PARAGRAPH_BREAK)
    .filter((paragraph) => paragraph.trim())
  // A later paragraph that opens in bold is a site announcement.
  return [firstParagraph, ...laterParagraphs.filter((text) => !STARTS_WITH_BOLD.test(text))]
    .map((paragraph) => extractText(load(paragraph)))
    .join('\n\n')
    .replace(EXPLANATION_LABELS, '')
    .replace(TEASER, '')
    .trim()
}

/** Returns null for an empty credit. */
export function convertCredit(html) {
  const $ = load(html.trim())
  // Archive entries open with a bold label that can repeat the title.
  const firstNode = $.root().contents().first()
  if (firstNode.is('b, strong, em') && /credit|copyright/i.test(firstNode.text())) {
    firstNode.remove()
  }
  return extractText($).replace(/^:\s*/, '').replace(CREDIT_LABEL, '') || null
}
