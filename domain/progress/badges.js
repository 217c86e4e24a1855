import { CATEGORIES } from '../learn/taxonomy.js'
import { RANKS } from './rank.js'

const getRankXp = (rankId) => RANKS.find(({ id }) => id === rankId).minimumXp

/** A badge unlocks when its `metric`, a key of `getMetrics`, reaches `target`. */
export const BADGES = [
  { id: 'liftOff', metric: 'quizCount', target: 1 },
  { id: 'inOrbit', metric: 'quizCount', target: 10 },
  { id: 'deepSpace', metric: 'quizCount', target: 50 },
  { id: 'interstellar', metric: 'quizCount', target: 200 },
  { id: 'flawless', metric: 'perfectCount', target: 1 },
  { id: 'constellation', metric: 'perfectCount', target: 10 },
  { id: 'supernova', metric: 'perfectCount', target: 50 },
  { id: 'expertEye', metric: 'expertQuizCount', target: 1 },
  { id: 'ignition', metric: 'bestStreak', target: 3 },
  { id: 'sevenNights', metric: 'bestStreak', target: 7 },
  { id: 'lunarMonth', metric: 'bestStreak', target: 30 },
  { id: 'fullOrbit', metric: 'bestStreak', target: 365 },
  { id: 'firstLight', metric: 'challengeCount', target: 1 },
  { id: 'pulsar', metric: 'challengeCount', target: 10 },
  { id: 'beacon', metric: 'challengeCount', target: 50 },
  { id: 'grandTour', metric: 'playedCategoryCount', target: CATEGORIES.length },
  { id: 'firstPage', metric: 'readCount', target: 1 },
  { id: 'avidReader', metric: 'readCount', target: 10 },
  { id: 'scholar', metric: 'readCount', target: 60 },
  { id: 'librarian', metric: 'readCount', target: 240 },
  { id: 'onTarget', metric: 'correctCount', target: 100 },
  { id: 'starCluster', metric: 'correctCount', target: 1000 },
  { id: 'courseCorrection', metric: 'masteredCount', target: 1 },
  { id: 'secondLook', metric: 'masteredCount', target: 25 },
  { id: 'explorer', metric: 'xp', target: getRankXp('explorer') },
  { id: 'navigator', metric: 'xp', target: getRankXp('navigator') },
  { id: 'astronomer', metric: 'xp', target: getRankXp('astronomer') },
  { id: 'expert', metric: 'xp', target: getRankXp('expert') },
]
