import { screen } from '@testing-library/react-native'

import { getArticleTitle } from '../../content/catalogue.js'
import { scrollArticle } from '../support/article.js'
import { openTab, pressControl, renderApp } from '../support/renderApp.js'

test('an article scrolled to 70% is read after a tab switch', async () => {
  await renderApp()
  await openTab('Learn')
  await pressControl('Galaxies')
  expect(screen.getByText('0 of 24 read')).toBeOnTheScreen()
  await pressControl(getArticleTitle('andromeda', 'en'))

  await scrollArticle(70)
  await openTab('Home')

  await openTab('Learn')
  await pressControl('Back')
  expect(screen.getByText(/min · Read$/)).toBeOnTheScreen()
  expect(screen.getByText('1 of 24 read')).toBeOnTheScreen()
})
