/** An accuracy mission's `target` is a percentage, which counts from `minimumAnswerCount` on. */
export const MISSIONS = [
  { id: 'accuracy80', type: 'accuracy', target: 80, minimumAnswerCount: 50, isPro: false },
  { id: 'read5', type: 'readCount', target: 5, isPro: false },
  { id: 'quiz5', type: 'quizCount', target: 5, isPro: false },
  { id: 'streak7', type: 'streak', target: 7, isPro: false },
  { id: 'accuracy85', type: 'accuracy', target: 85, minimumAnswerCount: 200, isPro: true },
  { id: 'read25', type: 'readCount', target: 25, isPro: true },
  { id: 'quiz25', type: 'quizCount', target: 25, isPro: true },
  { id: 'streak30', type: 'streak', target: 30, isPro: true },
  { id: 'accuracy90', type: 'accuracy', target: 90, minimumAnswerCount: 500, isPro: true },
  { id: 'read120', type: 'readCount', target: 120, isPro: true },
  { id: 'quiz100', type: 'quizCount', target: 100, isPro: true },
  { id: 'streak100', type: 'streak', target: 100, isPro: true },
]

/** Rounded down, so that a displayed 80% always meets a target of 80. */
export function getAccuracyPercent({ correctCount, answerCount }) {
  return answerCount === 0 ? 0 : Math.floor((100 * correctCount) / answerCount)
}

/** `progress` is in the unit of `target`; `fraction` reaches 1 when the mission is met. */
export function measureMission({ type, target, minimumAnswerCount }, metrics) {
  if (type !== 'accuracy') {
    const progress = Math.min(target, metrics[type])
    return { progress, fraction: progress / target }
  }
  const progress = getAccuracyPercent(metrics)
  const fraction = Math.min(1, progress / target, metrics.answerCount / minimumAnswerCount)
  return { progress, fraction }
}
