import { fireEvent, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'

import { getArticleTitle } from '../../../content/catalogue.js'
import { articlesRecord } from '../../../state/records/articlesRecord.js'
import { scrollArticle } from '../../support/article.js'
import {
  advanceClock,
  openTab,
  pressControl,
  renderApp,
  setAppState,
} from '../../support/renderApp.js'

const PATH = 'article/andromeda'

const isSavedAsRead = (app) => app.getSavedData(articlesRecord).andromeda.readAt !== null

async function layOutArticle(contentHeight) {
  const scrollView = screen.getByTestId('article-scroll')
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 700 } } })
  fireEvent(scrollView, 'contentSizeChange', 390, contentHeight)
  await advanceClock()
}

test.each([
  [59, false],
  [60, true],
])('scrolling to %i%% saves the article as read: %s', async (percent, isExpected) => {
  const app = await renderApp({ path: PATH })

  await scrollArticle(percent)

  expect(isSavedAsRead(app)).toBe(isExpected)
})

test('an article that fits the viewport is read', async () => {
  const app = await renderApp({ path: PATH })

  await layOutArticle(600)

  expect(isSavedAsRead(app)).toBe(true)
})

test('only time in the foreground counts towards the 30 seconds', async () => {
  const app = await renderApp({ path: PATH })
  await advanceClock(20_000)
  await setAppState('background')
  await advanceClock(60_000)
  await setAppState('active')

  await advanceClock(9000)
  expect(isSavedAsRead(app)).toBe(false)
  await advanceClock(1000)
  expect(isSavedAsRead(app)).toBe(true)
})

test('time on another tab does not count', async () => {
  const app = await renderApp({ path: PATH })

  await openTab('Home')
  await advanceClock(60_000)

  expect(isSavedAsRead(app)).toBe(false)
})

test('the scroll position is restored after a restart', async () => {
  const app = await renderApp({ path: PATH })
  await scrollArticle(40)
  await setAppState('background')

  await app.restartApp()
  await pressControl('Continue reading')
  await layOutArticle(1700)

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: false })
})

test('a bookmarked article is listed in Bookmarks', async () => {
  await renderApp({ path: PATH })

  await pressControl('Bookmark this article')
  await pressControl('Back')
  await pressControl('Bookmarks')

  expect(screen.getByText(getArticleTitle('andromeda', 'en'))).toBeOnTheScreen()
})

test('the first read announces its badge', async () => {
  await renderApp({ path: PATH })

  await scrollArticle(100)

  expect(screen.getByText('Badge unlocked: First page')).toBeOnTheScreen()
})

test('"Test yourself" starts the quiz of the same category and level', async () => {
  await renderApp({ path: PATH })

  await pressControl('Test yourself')

  expect(screen.getByText('Galaxies · Beginner · 1 of 10')).toBeOnTheScreen()
})

test('a link to an unknown article says so', async () => {
  await renderApp({ path: 'article/vulcan' })

  expect(screen.getByText('Nothing to see here')).toBeOnTheScreen()
})
