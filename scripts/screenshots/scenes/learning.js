import { ARTICLES, getArticleTitle } from '../../../content/catalogue.js'
import { buildRecord } from '../../../dev/scenarios.js'
import { listAllQuestions } from '../../../dev/simulateLearner.js'
import { progressRecord } from '../../../state/records/progressRecord.js'
import { answerQuestion, answerQuestions } from '../answerQuestions.js'

const QUIZ_PATH = 'quiz/galaxies/beginner'

const searchFor = (text) => (driver) =>
  driver.fillField(driver.t('learn:search.all', { total: ARTICLES.length }), text)

const scrollToKey = (key) => (driver) => driver.scrollToText(driver.t(key))

async function openLongestTitle({ page, language }) {
  const getLength = ({ id }) => getArticleTitle(id, language).length
  const [{ id }] = ARTICLES.toSorted((first, second) => getLength(second) - getLength(first))
  await page.goto(new URL(`/article/${id}`, page.url()).href)
  await page.getByTestId('article-scroll').waitFor()
}

// Review shows one chosen question.
function scheduleLongestQuestion({ language }) {
  const getLength = ({ prompt, options }) => prompt.length + options.join('').length
  const [{ id }] = listAllQuestions(language).sort(
    (first, second) => getLength(second) - getLength(first)
  )
  return [buildRecord(progressRecord, { reviews: { [id]: { stage: 0, dueDate: '2027-01-01' } } })]
}

const LONGEST_QUESTION = {
  path: 'review',
  scenario: 'fresh',
  isPro: true,
  getRecords: scheduleLongestQuestion,
}

export default [
  { name: 'home', path: '' },
  { name: 'home-first-run', path: '', scenario: 'fresh' },
  { name: 'home-first-run-offline', path: '', scenario: 'fresh', options: { isOnline: false } },
  {
    name: 'recovery',
    // The settings, and so the theme, cannot be read.
    theme: 'day',
    path: '',
    async run({ page, loadApp }) {
      await page.addInitScript(() => {
        Storage.prototype.key = () => {
          throw new Error('Simulated read failure')
        }
      })
      await loadApp()
    },
  },
  { name: 'storage-damaged', path: '', scenario: 'damaged' },
  {
    name: 'storage-save-failed',
    path: 'article/big-bang',
    async run({ page, pressControl, t }) {
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Simulated write failure')
        }
      })
      await pressControl(
        new RegExp(`${t('learn:reader.addBookmark')}|${t('learn:reader.removeBookmark')}`)
      )
    },
  },
  { name: 'learn', path: 'learn' },
  { name: 'learn-search', path: 'learn', run: searchFor('hubble') },
  { name: 'learn-search-empty', path: 'learn', run: searchFor('zzyzx') },
  { name: 'learn-category', path: 'learn/astronomy' },
  {
    name: 'learn-category-locked',
    path: 'learn/astronomy',
    run: scrollToKey('common:levels.intermediate'),
  },
  { name: 'learn-bookmarks', path: 'bookmarks' },
  { name: 'learn-bookmarks-empty', path: 'bookmarks', scenario: 'fresh' },
  { name: 'article', path: 'article/andromeda', scenario: 'fresh' },
  { name: 'article-longest-title', path: 'learn', isPro: true, run: openLongestTitle },
  {
    name: 'article-table',
    path: 'article/rocky-planets',
    run: ({ page }) =>
      page.getByTestId('article-scroll').evaluate((element) => element.scroll(0, 420)),
  },
  {
    name: 'article-end',
    path: 'article/andromeda',
    scenario: 'fresh',
    run: scrollToKey('learn:reader.nextArticle'),
  },
  { name: 'article-locked', path: 'article/venus' },
  { name: 'article-not-found', path: 'article/unknown' },
  { name: 'quizzes', path: 'quizzes' },
  { name: 'quizzes-pro', path: 'quizzes', scenario: 'fresh', isPro: true },
  { name: 'quiz-question', path: QUIZ_PATH },
  { name: 'quiz-correct', path: QUIZ_PATH, run: (driver) => answerQuestion(driver, true) },
  {
    name: 'quiz-wrong',
    path: QUIZ_PATH,
    async run(driver) {
      await answerQuestions(driver, [true, true])
      await answerQuestion(driver, false)
    },
  },
  { name: 'quiz-longest-question', ...LONGEST_QUESTION },
  {
    name: 'quiz-longest-feedback',
    ...LONGEST_QUESTION,
    run: (driver) => answerQuestion(driver, false),
  },
  { name: 'quiz-locked', path: 'quiz/galaxies/expert' },
  {
    name: 'quiz-leave',
    path: QUIZ_PATH,
    run: ({ pressControl, t }) => pressControl(t('common:close')),
  },
  {
    name: 'quiz-result-rank-up',
    path: QUIZ_PATH,
    scenario: 'fresh',
    getRecords: () => [buildRecord(progressRecord, { xp: 460 })],
    run: (driver) => answerQuestions(driver, Array(10).fill(true)),
  },
  { name: 'challenge', path: 'challenge' },
  {
    name: 'challenge-result',
    path: 'challenge',
    run: (driver) => answerQuestions(driver, [true, false, true, true, false]),
  },
  { name: 'review', path: 'review' },
  { name: 'review-empty', path: 'review', scenario: 'fresh' },
  { name: 'progress', path: 'progress' },
  { name: 'progress-first-run', path: 'progress', scenario: 'fresh' },
  { name: 'progress-missions', path: 'progress', run: scrollToKey('progress:missions') },
  { name: 'progress-activity', path: 'progress', run: scrollToKey('progress:activity') },
  {
    name: 'progress-badge',
    path: 'progress',
    run: ({ pressControl, t }) => pressControl(t('progress:badges.flawless')),
  },
  {
    name: 'progress-all-badges',
    path: 'progress',
    scenario: 'tenYears',
    isPro: true,
    run: ({ pressControl, t }) => pressControl(t('progress:showAllBadges')),
  },
  {
    name: 'progress-mission',
    path: 'progress',
    scenario: 'fresh',
    run: ({ pressControl, t }) =>
      pressControl(t('progress:missionTitles.accuracy', { target: 80 })),
  },
  { name: 'settings', path: 'settings' },
]
