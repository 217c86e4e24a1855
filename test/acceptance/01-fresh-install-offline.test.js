import { screen } from '@testing-library/react-native'

import { findArticle, getArticleBlocks, getArticleTitle } from '../../content/catalogue.js'
import { getSpansText } from '../../domain/learn/articleText.js'
import { getCurrentQuestion } from '../support/quiz.js'
import { openTab, pressControl, renderApp } from '../support/renderApp.js'

test('a free article renders on a fresh install with no network', async () => {
  await renderApp({ isOnline: false })

  await openTab('Learn')
  await pressControl('Galaxies')
  await pressControl(getArticleTitle('andromeda', 'en'))

  const [firstParagraph] = getArticleBlocks(findArticle('andromeda'), 'en')
  expect(screen.getByText(getSpansText(firstParagraph.spans))).toBeOnTheScreen()
})

test('a Beginner quiz starts on a fresh install with no network', async () => {
  await renderApp({ isOnline: false })

  await openTab('Quizzes')
  await pressControl('Beginner')

  expect(screen.getByText('Astronomy · Beginner · 1 of 10')).toBeOnTheScreen()
  expect(getCurrentQuestion()).toMatchObject({ category: 'astronomy', level: 'beginner' })
})
