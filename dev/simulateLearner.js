import { ARTICLES, listQuestions } from '../content/catalogue.js'
import { hasAccess } from '../domain/access.js'
import { CATEGORIES, LEVELS } from '../domain/learn/taxonomy.js'
import { recordQuiz } from '../domain/progress/recordQuiz.js'
import { selectQuestions, shuffleItems } from '../domain/quiz/selection.js'
import { progressRecord } from '../state/records/progressRecord.js'
import { DAY_MS } from '../utils/time.js'
import { getLocalDate } from '../utils/timeZone.js'

export function listAllQuestions(language) {
  return CATEGORIES.flatMap((category) =>
    LEVELS.flatMap((level) => listQuestions({ category, level }, language))
  )
}

/** A finished run of the quiz of `article`, with its first `wrongCount` answers wrong. */
export function buildQuizRun({ id, article, lastSeen = {}, timeMs, wrongCount = 0 }) {
  const { category, level } = article
  const questions = selectQuestions(listQuestions(article, 'en'), lastSeen, id)
  const answers = questions.map(({ correctIndex }, index) =>
    index < wrongCount ? (correctIndex + 1) % 4 : correctIndex
  )
  return { id, category, level, startedAt: new Date(timeMs).toISOString(), questions, answers }
}

/** The progress and article states after one quiz on each of the days `daysAgo`. */
export function simulateLearner({ timeMs, timeZone, daysAgo, readCount, isPro = false }) {
  const articles = shuffleItems(
    ARTICLES.filter((article) => hasAccess(isPro, 'article', article)),
    'learner'
  )
  const progress = daysAgo.reduce((current, dayCount, index) => {
    const quizTimeMs = timeMs - dayCount * DAY_MS
    const run = buildQuizRun({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      article: articles[index % articles.length],
      lastSeen: current.lastSeen,
      timeMs: quizTimeMs,
      wrongCount: [1, 3, 0, 2, 2][index % 5],
    })
    const localDate = getLocalDate(quizTimeMs, timeZone)
    return recordQuiz(current, run, { timeMs: quizTimeMs, localDate, readCount })
  }, progressRecord.defaultData)

  const articleStates = articles.slice(0, readCount + 1).map(({ id }, index) => {
    const openedAt = new Date(timeMs - (readCount + 1 - index) * DAY_MS).toISOString()
    const isRead = index < readCount
    const bookmarked = index % 6 === 0
    return [
      id,
      { openedAt, bookmarked, readAt: isRead ? openedAt : null, scrollPct: isRead ? 100 : 42 },
    ]
  })
  return { progress, articles: Object.fromEntries(articleStates) }
}
