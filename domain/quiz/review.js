import { addDays } from '../../utils/calendar.js'

export const REVIEW_INTERVALS_DAYS = [1, 3, 7]

function scheduleReview(stage, localDate) {
  return { stage, dueDate: addDays(localDate, REVIEW_INTERVALS_DAYS[stage]) }
}

export function scheduleFirstReview(localDate) {
  return scheduleReview(0, localDate)
}

/** `{ questionId, dueDate }` of every scheduled review, soonest first. */
export function listReviews(reviews) {
  return Object.entries(reviews)
    .map(([questionId, { dueDate }]) => ({ questionId, dueDate }))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate))
}

/** A correct answer moves a due question to the next interval; a wrong one restarts it. */
export function recordReviewAnswer(progress, { questionId, isCorrect }, localDate) {
  const { [questionId]: review, ...otherReviews } = progress.reviews
  if (!review || review.dueDate > localDate) return progress
  const stage = isCorrect ? review.stage + 1 : 0
  if (stage < REVIEW_INTERVALS_DAYS.length) {
    return {
      ...progress,
      reviews: { ...otherReviews, [questionId]: scheduleReview(stage, localDate) },
    }
  }
  const totals = { ...progress.totals, masteredCount: progress.totals.masteredCount + 1 }
  return { ...progress, totals, reviews: otherReviews }
}
