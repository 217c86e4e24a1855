const NO_BREAK_SPACE = '\u00a0'

/** Curls apostrophes and keeps numbers and punctuation attached to their neighbours. */
export function applyTypography(text) {
  return text
    .replaceAll("'", '’')
    .replace(/(?<=\d) (?=\d{3}\b|%|°)/g, NO_BREAK_SPACE)
    .replace(/ (?=[?!:;»])|(?<=«) /g, NO_BREAK_SPACE)
}
