import createRandom from 'seedrandom/lib/alea.js'

export const QUIZ_LENGTH = 10

/** The same `seed` gives the same order on every device. */
export function shuffleItems(items, seed) {
  const getRandom = createRandom(seed)
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item)
}

/** Unseen questions first, then the least recently seen, in a random order. */
export function selectQuestions(questions, lastSeen, seed) {
  const leastRecent = shuffleItems(questions, seed)
    .sort((first, second) => (lastSeen[first.id] ?? 0) - (lastSeen[second.id] ?? 0))
    .slice(0, QUIZ_LENGTH)
  return shuffleItems(leastRecent, `${seed}/order`)
}

/** The indexes of a question's options in display order, which is stable within one run. */
export function getOptionOrder(question, runId) {
  return shuffleItems([...question.options.keys()], `${runId}/${question.id}`)
}
