import { z } from 'zod'

import { CATEGORIES, LEVELS } from '../../domain/learn/taxonomy.js'
import { MAX_STORED_ATTEMPT_COUNT } from '../../domain/progress/recordQuiz.js'
import { REVIEW_INTERVALS_DAYS } from '../../domain/quiz/review.js'
import { countSchema, dateTimeSchema, localDateSchema } from '../../utils/schemas.js'

const runFields = {
  level: z.enum([...LEVELS, 'mixed']),
  startedAt: dateTimeSchema,
  questionIds: z.array(z.string()),
  // Indexes into each question's options, before shuffling.
  answers: z.array(z.literal([0, 1, 2, 3])),
}

const attemptSchema = z.object({
  ...runFields,
  id: z.string(),
  category: z.enum([...CATEGORIES, 'daily']),
  challengeDate: localDateSchema.nullable(),
  correctCount: countSchema,
  total: countSchema,
  xpEarned: countSchema,
})

const challengeSchema = z
  .object({ ...runFields, date: localDateSchema })
  .refine(
    ({ answers, questionIds }) => answers.length < questionIds.length,
    'a started challenge must have fewer answers than questionIds'
  )

const reviewSchema = z.object({
  stage: countSchema.lt(REVIEW_INTERVALS_DAYS.length),
  dueDate: localDateSchema,
})

// One record, because finishing a quiz changes all of these together.
export const progressRecord = {
  key: 'progress',
  version: 1,
  schema: z.object({
    xp: countSchema,
    streak: countSchema,
    bestStreak: countSchema,
    lastActiveDate: localDateSchema.nullable(),
    lastChallengeDate: localDateSchema.nullable(),
    totals: z.object({
      quizCount: countSchema,
      challengeCount: countSchema,
      perfectCount: countSchema,
      expertQuizCount: countSchema,
      masteredCount: countSchema,
    }),
    categoryTotals: z.partialRecord(
      z.enum(CATEGORIES),
      z.object({ correctCount: countSchema, answerCount: countSchema })
    ),
    // By `<category>/<level>`.
    bestScores: z.record(z.string(), countSchema),
    activeDays: z.record(z.string(), countSchema),
    // The number of the last attempt that included each question.
    lastSeen: z.record(z.string(), countSchema),
    reviews: z.record(z.string(), reviewSchema),
    badges: z.record(z.string(), z.object({ unlockedAt: dateTimeSchema })),
    missions: z.record(z.string(), z.object({ completedAt: dateTimeSchema })),
    challenge: challengeSchema.nullable(),
    attempts: z.array(attemptSchema).max(MAX_STORED_ATTEMPT_COUNT),
  }),
  defaultData: {
    xp: 0,
    streak: 0,
    bestStreak: 0,
    lastActiveDate: null,
    lastChallengeDate: null,
    totals: {
      quizCount: 0,
      challengeCount: 0,
      perfectCount: 0,
      expertQuizCount: 0,
      masteredCount: 0,
    },
    categoryTotals: {},
    bestScores: {},
    activeDays: {},
    lastSeen: {},
    reviews: {},
    badges: {},
    missions: {},
    challenge: null,
    attempts: [],
  },
}
