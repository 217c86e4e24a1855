import { useEffect, useEffectEvent, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useToast } from '../components/Toast.js'
import {
  awardAchievements,
  getMetrics,
  listNewAchievements,
} from '../domain/progress/achievements.js'
import { recordQuiz } from '../domain/progress/recordQuiz.js'
import { recordChallengeAnswers } from '../domain/quiz/challenge.js'
import { recordReviewAnswer } from '../domain/quiz/review.js'
import { getLocalDate } from '../utils/timeZone.js'
import { useArticles } from './articles.js'
import { useClock } from './clock.js'
import { createStateContext } from './createStateContext.js'
import { progressRecord } from './records/progressRecord.js'
import { useServices } from './services.js'
import { useRecord, useStore } from './storage.js'

// Each action returns the progress `{ before, after }` it, from which screens show what is new.
export function createProgressActions({ store, clock, readCount }) {
  function applyChange(getNextProgress) {
    const timeMs = clock.getTimeMs()
    const context = { timeMs, localDate: getLocalDate(timeMs, clock.getTimeZone()), readCount }
    const before = store.getData(progressRecord)
    const after = awardAchievements(getNextProgress(before, context), context)
    store.updateRecord(progressRecord, () => after)
    return { before, after }
  }

  return {
    updateAchievements: () => applyChange((progress) => progress),
    finishQuiz: (run) => applyChange((progress, context) => recordQuiz(progress, run, context)),
    saveChallenge: (challenge, run) =>
      applyChange((progress, context) => recordChallengeAnswers(progress, challenge, run, context)),
    saveReviewAnswer: (answer) =>
      applyChange((progress, { localDate }) => recordReviewAnswer(progress, answer, localDate)),
  }
}

export const [ProgressProvider, useProgress] = createStateContext('Progress', function useValue() {
  const { t } = useTranslation()
  const showToast = useToast()
  const store = useStore()
  const { clock } = useServices()
  const { today } = useClock()
  const { readCount } = useArticles()
  const [progress] = useRecord(progressRecord)
  const actions = useMemo(
    () => createProgressActions({ store, clock, readCount }),
    [store, clock, readCount]
  )

  const announceBadge = useEffectEvent(({ id }) => {
    const message = t('progress:badgeUnlockedToast', { name: t(`progress:badges.${id}`) })
    showToast({ icon: 'ribbon', message })
  })
  // Reading is saved in another record, so its achievements are derived whenever the count changes.
  useEffect(() => {
    const { before, after } = actions.updateAchievements()
    listNewAchievements(before, after).badges.forEach((badge) => announceBadge(badge))
  }, [actions])

  return useMemo(
    () => ({
      ...actions,
      progress,
      metrics: getMetrics(progress, { readCount, localDate: today }),
    }),
    [actions, progress, readCount, today]
  )
})
