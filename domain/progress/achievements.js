import { BADGES } from './badges.js'
import { measureMission, MISSIONS } from './missions.js'
import { getCurrentStreak } from './streak.js'

/** The figures that badges and missions are measured against. */
export function getMetrics(progress, { readCount, localDate }) {
  const categoryTotals = Object.values(progress.categoryTotals)
  const sumField = (field) => categoryTotals.reduce((sum, totals) => sum + totals[field], 0)
  return {
    ...progress.totals,
    xp: progress.xp,
    streak: getCurrentStreak(progress, localDate),
    bestStreak: progress.bestStreak,
    readCount,
    correctCount: sumField('correctCount'),
    answerCount: sumField('answerCount'),
    playedCategoryCount: categoryTotals.length,
  }
}

/** Adds the badges and missions that are now met; returns `progress` itself when there are none. */
export function awardAchievements(progress, context) {
  const metrics = getMetrics(progress, context)
  const badges = BADGES.filter(
    ({ id, metric, target }) => !progress.badges[id] && metrics[metric] >= target
  )
  const missions = MISSIONS.filter(
    (mission) => !progress.missions[mission.id] && measureMission(mission, metrics).fraction === 1
  )
  if (badges.length === 0 && missions.length === 0) return progress

  const time = new Date(context.timeMs).toISOString()
  const createEntries = (items, entry) => Object.fromEntries(items.map(({ id }) => [id, entry]))
  return {
    ...progress,
    badges: { ...progress.badges, ...createEntries(badges, { unlockedAt: time }) },
    missions: { ...progress.missions, ...createEntries(missions, { completedAt: time }) },
  }
}

/** The badges and missions that `after` has and `before` lacks. */
export function listNewAchievements(before, after) {
  return {
    badges: BADGES.filter(({ id }) => after.badges[id] && !before.badges[id]),
    missions: MISSIONS.filter(({ id }) => after.missions[id] && !before.missions[id]),
  }
}
