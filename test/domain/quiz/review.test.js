import { recordReviewAnswer } from '../../../domain/quiz/review.js'
import { progressRecord } from '../../../state/records/progressRecord.js'

const DUE_DATE = '2027-01-10'

function answerAtStage(stage, isCorrect, localDate = DUE_DATE) {
  const progress = {
    ...progressRecord.defaultData,
    reviews: { 'andromeda-1': { stage, dueDate: DUE_DATE } },
  }
  return recordReviewAnswer(progress, { questionId: 'andromeda-1', isCorrect }, localDate)
}

test.each([
  [0, { stage: 1, dueDate: '2027-01-13' }],
  [1, { stage: 2, dueDate: '2027-01-17' }],
])('a correct answer at stage %i schedules %o', (stage, expectedReview) => {
  expect(answerAtStage(stage, true).reviews['andromeda-1']).toEqual(expectedReview)
})

test('the third correct answer ends the reviews', () => {
  expect(answerAtStage(2, true).reviews).toEqual({})
})

test('a wrong answer brings the question back the next day', () => {
  expect(answerAtStage(2, false).reviews['andromeda-1']).toEqual({
    stage: 0,
    dueDate: '2027-01-11',
  })
})

test('an answer before the due date changes nothing', () => {
  expect(answerAtStage(1, true, '2027-01-09').reviews['andromeda-1']).toEqual({
    stage: 1,
    dueDate: DUE_DATE,
  })
})

test('a review changes no XP, streak or accuracy', () => {
  expect(answerAtStage(0, true)).toMatchObject({ xp: 0, streak: 0, categoryTotals: {} })
})
