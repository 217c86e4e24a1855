import { screen } from '@testing-library/react-native'

import { ARTICLES, getArticleTitle, listQuestions } from '../../content/catalogue.js'
import { buildRecord } from '../../dev/scenarios.js'
import { UNOPENED_ARTICLE_STATE } from '../../domain/learn/reading.js'
import { articlesRecord } from '../../state/records/articlesRecord.js'
import { progressRecord } from '../../state/records/progressRecord.js'
import { advanceClock, fillField, pressControl, renderApp } from '../support/renderApp.js'

const PRO_ARTICLE = ARTICLES.find(({ isPro }) => isPro)
const PRO_TITLE = getArticleTitle(PRO_ARTICLE.id, 'en')

const queryReader = () => screen.queryByTestId('article-scroll')

async function purchaseAndContinue() {
  await pressControl('Get Pro')
  await pressControl('Continue')
}

const ARTICLE_ROUTES = {
  async category() {
    await renderApp({ path: `learn/${PRO_ARTICLE.category}` })
    await pressControl(PRO_TITLE)
  },
  async search() {
    await renderApp({ path: 'learn' })
    await fillField(`Search ${ARTICLES.length} articles`, PRO_TITLE)
    await advanceClock(500)
    await pressControl(PRO_TITLE)
  },
  async bookmarks() {
    const states = { [PRO_ARTICLE.id]: { ...UNOPENED_ARTICLE_STATE, bookmarked: true } }
    await renderApp({ path: 'bookmarks', records: [buildRecord(articlesRecord, states)] })
    await pressControl(PRO_TITLE)
  },
  async link() {
    await renderApp({ path: `article/${PRO_ARTICLE.id}` })
    await pressControl('Unlock with Pro')
  },
}

test.each(Object.keys(ARTICLE_ROUTES))(
  'a Pro article reached by %s opens only after a purchase',
  async (routeName) => {
    await ARTICLE_ROUTES[routeName]()
    expect(screen.queryByTestId('article-scroll', { includeHiddenElements: true })).toBeNull()

    await purchaseAndContinue()

    expect(queryReader()).toBeOnTheScreen()
  }
)

test('a Pro article stays closed when the purchase is only pending', async () => {
  await renderApp({ path: `learn/${PRO_ARTICLE.category}`, purchaseOutcome: 'pending' })
  await pressControl(PRO_TITLE)

  await pressControl('Get Pro')
  await pressControl('Close')

  expect(queryReader()).toBeNull()
})

test('a link to a Pro level starts only after a purchase', async () => {
  await renderApp({ path: 'quiz/galaxies/advanced' })
  expect(screen.queryByTestId('prompt')).toBeNull()

  await pressControl('Unlock with Pro')
  await purchaseAndContinue()

  expect(screen.getByTestId('prompt')).toBeOnTheScreen()
})

test('a Pro mission opens only after a purchase', async () => {
  await renderApp({ path: 'progress' })
  await pressControl('Read 25 articles')
  expect(screen.queryByText(/^An article counts once/)).toBeNull()

  await purchaseAndContinue()

  expect(screen.getByText(/^An article counts once/)).toBeOnTheScreen()
})

test('an archive date older than 30 days loads only after a purchase', async () => {
  const { services } = await renderApp({ path: 'daily-image/2020-05-05' })
  expect(services.api.requestedPaths).not.toContain('/apod?date=2020-05-05')

  await pressControl('See Pro')
  await purchaseAndContinue()

  expect(services.api.requestedPaths).toContain('/apod?date=2020-05-05')
})

test.each([
  [false, 0],
  [true, 1],
])('with isPro %s, the review shows %i due Expert question', async (isPro, expectedCount) => {
  const [{ id }] = listQuestions({ category: 'galaxies', level: 'expert' }, 'en')
  const reviews = { [id]: { stage: 0, dueDate: '2027-01-01' } }

  await renderApp({ path: 'review', isPro, records: [buildRecord(progressRecord, { reviews })] })

  expect(screen.queryAllByTestId('prompt')).toHaveLength(expectedCount)
})
