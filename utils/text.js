const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i' }

/** The form in which searches compare text: lower case, no accents, plain apostrophes and spaces. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßøłđı]/g, (letter) => LIGATURES[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[\s-]+/g, ' ')
    .trim()
}
