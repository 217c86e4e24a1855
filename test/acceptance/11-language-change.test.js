import { screen } from '@testing-library/react-native'

import { getArticleTitle } from '../../content/catalogue.js'
import { getPicture } from '../../dev/server/fixtures/apod.js'
import { openTab, pressControl, renderApp } from '../support/renderApp.js'

async function switchToItalian() {
  await renderApp()
  await pressControl('Settings')
  await pressControl('Italiano')
  await pressControl('Indietro')
}

test('Italian switches the interface and the article titles', async () => {
  await switchToItalian()
  await openTab('Impara')
  await pressControl('Galassie')
  expect(screen.getByText(getArticleTitle('andromeda', 'it'))).toBeOnTheScreen()
  expect(screen.queryByText(getArticleTitle('andromeda', 'en'))).toBeNull()
})

test('the daily image offers an Italian explanation', async () => {
  const { title, text } = getPicture('2027-01-10')
  await switchToItalian()
  await pressControl(title)
  expect(screen.getByRole('radio', { name: 'Italiano' })).toBeChecked()
  expect(screen.getByText(text.it)).toBeOnTheScreen()
})
