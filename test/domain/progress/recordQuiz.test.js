import { findArticle } from '../../../content/catalogue.js'
import { buildQuizRun } from '../../../dev/simulateLearner.js'
import { awardAchievements, getMetrics } from '../../../domain/progress/achievements.js'
import { isActiveDate } from '../../../domain/progress/activity.js'
import { MAX_STORED_ATTEMPT_COUNT, recordQuiz } from '../../../domain/progress/recordQuiz.js'
import { progressRecord } from '../../../state/records/progressRecord.js'

const FRESH = progressRecord.defaultData
const CONTEXT = {
  timeMs: Date.parse('2027-01-31T12:00:00Z'),
  localDate: '2027-01-31',
  readCount: 0,
}

function buildRun(id, wrongCount) {
  return buildQuizRun({ id, article: findArticle('andromeda'), timeMs: CONTEXT.timeMs, wrongCount })
}

function awardWithAnswers(correctCount, answerCount, progress = FRESH) {
  return awardAchievements(
    { ...progress, categoryTotals: { galaxies: { correctCount, answerCount } } },
    CONTEXT
  )
}

test('recordQuiz credits one run id once', () => {
  const credited = recordQuiz(FRESH, buildRun('a'), CONTEXT)

  expect(recordQuiz(credited, buildRun('a'), CONTEXT)).toBe(credited)
})

test('recordQuiz schedules each missed question for the next day', () => {
  const run = buildRun('a', 1)

  expect(recordQuiz(FRESH, run, CONTEXT).reviews).toEqual({
    [run.questions[0].id]: { stage: 0, dueDate: '2027-02-01' },
  })
})

test('recordQuiz marks only its own date as active', () => {
  const { activeDays } = recordQuiz(FRESH, buildRun('a'), CONTEXT)

  expect(['2027-01-30', '2027-01-31'].map((date) => isActiveDate(activeDays, date))).toEqual([
    false,
    true,
  ])
})

test('recordQuiz keeps the best score of a level', () => {
  const progress = recordQuiz(
    recordQuiz(FRESH, buildRun('a', 1), CONTEXT),
    buildRun('b', 4),
    CONTEXT
  )

  expect(progress.bestScores).toEqual({ 'galaxies/beginner': 9 })
})

test('recordQuiz keeps totals for the attempts that it drops', () => {
  const runCount = MAX_STORED_ATTEMPT_COUNT + 3
  let progress = FRESH
  for (let index = 0; index < runCount; index++) {
    progress = recordQuiz(progress, buildRun(String(index)), CONTEXT)
  }

  expect(progress.attempts).toHaveLength(MAX_STORED_ATTEMPT_COUNT)
  expect(getMetrics(progress, CONTEXT)).toMatchObject({
    answerCount: runCount * 10,
    xp: runCount * 70,
  })
})

test.each([
  [49, 49, false],
  [39, 50, false],
  [799, 1000, false],
  [40, 50, true],
])(
  'with %i of %i correct, the accuracy mission is complete: %s',
  (correctCount, answerCount, isComplete) => {
    expect('accuracy80' in awardWithAnswers(correctCount, answerCount).missions).toBe(isComplete)
  }
)

test('a completed mission stays complete when accuracy falls', () => {
  expect(awardWithAnswers(40, 100, awardWithAnswers(40, 50)).missions).toHaveProperty('accuracy80')
})
