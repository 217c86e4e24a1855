import axe from 'axe-core'
import sharp from 'sharp'

const IGNORED_CHANNEL_LIMIT = 24

const NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
]

/** Reports the first pixel whose green or blue exceeds a third of its red. */
export async function auditNightPixels(screenshot) {
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true })
  for (let offset = 0; offset < data.length; offset += info.channels) {
    const strongest = Math.max(data[offset + 1], data[offset + 2])
    if (strongest < IGNORED_CHANNEL_LIMIT || strongest <= data[offset] / 3) continue
    const index = offset / info.channels
    const position = `${index % info.width}, ${Math.floor(index / info.width)}`
    return [`pixel ${position} is not red: rgb(${data.subarray(offset, offset + 3).join(', ')})`]
  }
  return []
}

/** Reports unnamed controls and, in the day theme, text with a contrast under 4.5:1. */
export async function auditAccessibility(page, theme) {
  const rules = theme === 'day' ? [...NAME_RULES, 'color-contrast'] : NAME_RULES
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    rules
  )
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(-120)}`)
  )
}

// Runs in the page.
function listMisfitTexts() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  const range = document.createRange()
  const problems = []
  while (walker.nextNode()) {
    const node = walker.currentNode
    const element = node.parentElement
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], svg')) continue
    if (element.scrollWidth > element.clientWidth + 1) problems.push(`clipped text: ${node.data}`)
    // Longer runs are addresses in the licence texts, which have to break somewhere.
    for (const { 0: word, index } of node.data.matchAll(/(?<!\S)\p{L}{2,24}(?!\S)/gu)) {
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top))
      if (lineTops.size > 1) problems.push(`word split over two lines: ${word}`)
    }
  }
  return problems
}

/** Reports text that is wider than its box, or has a word split over two lines. */
export function auditTextFit(page) {
  return page.evaluate(listMisfitTexts)
}
