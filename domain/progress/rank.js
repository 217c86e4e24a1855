export const RANKS = [
  { id: 'beginner', minimumXp: 0 },
  { id: 'explorer', minimumXp: 500 },
  { id: 'navigator', minimumXp: 2000 },
  { id: 'astronomer', minimumXp: 6000 },
  { id: 'expert', minimumXp: 15000 },
]

/** `number` counts from 1. `nextId` is `null`, and `fraction` is 1, at the top rank. */
export function getRank(xp) {
  const index = RANKS.findLastIndex(({ minimumXp }) => xp >= minimumXp)
  const [{ id, minimumXp }, next] = RANKS.slice(index)
  return {
    id,
    number: index + 1,
    nextId: next?.id ?? null,
    remainingXp: next ? next.minimumXp - xp : 0,
    fraction: next ? (xp - minimumXp) / (next.minimumXp - minimumXp) : 1,
  }
}
