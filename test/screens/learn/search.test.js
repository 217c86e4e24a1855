import { screen } from '@testing-library/react-native'

import { getArticleTitle } from '../../../content/catalogue.js'
import { fillField, renderApp } from '../../support/renderApp.js'

test('search ignores case and accents in the device’s language', async () => {
  await renderApp({ path: 'learn', languageTags: ['fr-CA'] })

  await fillField(/^Chercher dans/, 'ANDROMEDE')

  expect(screen.getByText(getArticleTitle('andromeda', 'fr'))).toBeOnTheScreen()
})

test('a query with no match is quoted as typed', async () => {
  await renderApp({ path: 'learn' })

  await fillField(/^Search/, '{{zzyzx}} $t(common:back) <b>')

  expect(
    screen.getByText(/Nothing matches “\{\{zzyzx\}\} \$t\(common:back\) <b>”/)
  ).toBeOnTheScreen()
})
