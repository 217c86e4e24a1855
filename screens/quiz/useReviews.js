import { useMemo } from 'react'

import { findQuestionArticle } from '../../content/catalogue.js'
import { listReviews } from '../../domain/quiz/review.js'
import { useAccess } from '../../state/access.js'
import { useClock } from '../../state/clock.js'
import { useProgress } from '../../state/progress.js'

/** The unlocked questions that are due today, and the date on which the next one falls due. */
export function useReviews() {
  const { today } = useClock()
  const { isLocked } = useAccess()
  const { reviews } = useProgress().progress
  return useMemo(() => {
    const unlockedReviews = listReviews(reviews).filter(({ questionId }) => {
      const article = findQuestionArticle(questionId)
      return article && !isLocked('level', article.level)
    })
    return {
      dueQuestionIds: unlockedReviews
        .filter(({ dueDate }) => dueDate <= today)
        .map(({ questionId }) => questionId),
      nextDueDate: unlockedReviews.find(({ dueDate }) => dueDate > today)?.dueDate,
    }
  }, [reviews, today, isLocked])
}
