// An article body is a list of blocks. A span is a string or `{ type, spans }` (strong, em, link).

export function getSpansText(spans) {
  return spans.map((span) => (typeof span === 'string' ? span : getSpansText(span.spans))).join('')
}

/** The span list of every paragraph, heading, list item and table cell, in reading order. */
export function listSpanGroups(blocks) {
  return blocks.flatMap((block) => {
    if (block.type === 'list') return block.items
    if (block.type === 'table') return block.rows.flat()
    return [block.spans]
  })
}

export function getBodyText(blocks) {
  return listSpanGroups(blocks).map(getSpansText).join('\n')
}
