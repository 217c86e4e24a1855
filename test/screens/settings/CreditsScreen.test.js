import { screen } from '@testing-library/react-native'
import { readdirSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../../package.json'
import { CREDIT_GROUPS, LIBRARIES } from '../../../screens/settings/credits.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

test('the credits cover every directory of assets/ that has a LICENSE.md', () => {
  const licensedDirectories = readdirSync('assets', { recursive: true })
    .filter((filePath) => path.basename(filePath) === 'LICENSE.md')
    .map((filePath) => path.dirname(filePath))
  const creditedDirectories = Object.values(CREDIT_GROUPS)
    .flat()
    .flatMap(({ assetDirectories = [] }) => assetDirectories)

  expect(creditedDirectories).toEqual(expect.arrayContaining(licensedDirectories))
})

test('scripts/assets/license-notices.js has run for the current dependencies', () => {
  expect(LIBRARIES.map(({ name }) => name)).toEqual(Object.keys(dependencies))
})

test.each([
  ['Stars, constellations and Messier objects', /Olaf Frohn.*Redistributions in binary form/s],
  ['Title font', /Cyreal.*SIL OPEN FONT LICENSE/s],
  ['Icons', /Ionic.*Permission is hereby granted/s],
])('"%s" opens its full licence text', async (subject, expectedText) => {
  await renderApp({ path: 'credits' })

  await pressControl(subject)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
