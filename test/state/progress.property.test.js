import fc from 'fast-check'

import { ARTICLES } from '../../content/catalogue.js'
import { buildQuizRun } from '../../dev/simulateLearner.js'
import { openRecordStore } from '../../services/recordStore.js'
import { createArticleActions } from '../../state/articles.js'
import { createProgressActions } from '../../state/progress.js'
import { articlesRecord } from '../../state/records/articlesRecord.js'
import { progressRecord } from '../../state/records/progressRecord.js'
import { HOUR_MS } from '../../utils/time.js'
import { createMemoryStorage } from '../support/createMemoryStorage.js'

const XP_PER_ANSWER = { beginner: 5, intermediate: 10, advanced: 15, expert: 20 }
const TIME_ZONES = ['Europe/Rome', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu']

const articleArbitrary = fc.constantFrom(...ARTICLES)
const createStep = (type, fields) => fc.record({ type: fc.constant(type), ...fields })
const stepsArbitrary = fc.array(
  fc.oneof(
    createStep('finishQuiz', { article: articleArbitrary, wrongCount: fc.nat(10) }),
    createStep('repeatLastQuiz'),
    createStep('readArticle', { article: articleArbitrary }),
    createStep('shiftClock', { hourCount: fc.integer({ min: -72, max: 72 }) }),
    createStep('travel', { timeZone: fc.constantFrom(...TIME_ZONES) }),
    createStep('setWriteFailure', { isFailing: fc.boolean() }),
    createStep('restart')
  ),
  { minLength: 10, maxLength: 40 }
)

/** Runs `steps` on the real store and actions, beside a model of what the user has been given. */
async function runSteps(steps) {
  const storage = createMemoryStorage()
  const device = { timeMs: Date.parse('2027-03-27T12:00:00Z'), timeZone: TIME_ZONES[0] }
  const clock = { getTimeMs: () => device.timeMs, getTimeZone: () => device.timeZone }
  let store = await openRecordStore(storage)
  let model = { xpByRunId: {}, readIds: [] }
  let acknowledgedModel = model
  let lastRun = null

  function submitRun(run) {
    const correctCount = 10 - run.wrongCount
    const xp = correctCount * XP_PER_ANSWER[run.level] + (correctCount === 10 ? 20 : 0)
    createProgressActions({ store, clock, readCount: model.readIds.length }).finishQuiz(run)
    model = { ...model, xpByRunId: { ...model.xpByRunId, [run.id]: xp } }
  }

  const handlers = {
    finishQuiz({ article, wrongCount }, index) {
      lastRun = {
        ...buildQuizRun({ id: `run${index}`, article, wrongCount, ...device }),
        wrongCount,
      }
      submitRun(lastRun)
    },
    repeatLastQuiz: () => lastRun && submitRun(lastRun),
    readArticle({ article }) {
      const updateData = (getNextData) => store.updateRecord(articlesRecord, getNextData)
      createArticleActions(updateData, clock).markRead(article.id)
      model = { ...model, readIds: [...new Set([...model.readIds, article.id])] }
    },
    shiftClock: ({ hourCount }) => (device.timeMs += hourCount * HOUR_MS),
    travel: ({ timeZone }) => (device.timeZone = timeZone),
    setWriteFailure: ({ isFailing }) => (storage.isFailing = isFailing),
    async restart() {
      store = await openRecordStore(storage)
      model = acknowledgedModel
    },
  }

  for (const [index, step] of [...steps, { type: 'restart' }].entries()) {
    await handlers[step.type](step, index)
    if (await store.saveChanges()) acknowledgedModel = model
  }
  return { model, progress: store.getData(progressRecord), articles: store.getData(articlesRecord) }
}

function assertAfterSteps(check) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => check(await runSteps(steps)))
  return fc.assert(property, { seed: 2027, numRuns: 60 })
}

test('XP equals the sum awarded by the acknowledged quizzes', () =>
  assertAfterSteps(({ model, progress }) => {
    expect(progress.xp).toBe(Object.values(model.xpByRunId).reduce((sum, xp) => sum + xp, 0))
  }))

test('each acknowledged quiz is credited exactly once', () =>
  assertAfterSteps(({ model, progress }) => {
    expect(progress.attempts.map(({ id }) => id)).toEqual(Object.keys(model.xpByRunId))
  }))

test('no acknowledged read is lost', () =>
  assertAfterSteps(({ model, articles }) => {
    expect(Object.keys(articles).filter((id) => articles[id].readAt)).toEqual(model.readIds)
  }))
