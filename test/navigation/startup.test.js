import loaders from '../../content/generated/loaders.cjs'
import { renderApp } from '../support/renderApp.js'

test('starting the app loads only the titles of one language from the content', async () => {
  const spies = Object.keys(loaders).map((name) => [name, jest.spyOn(loaders, name)])

  await renderApp({ languageTags: ['it-IT'] })

  const loadedNames = spies.filter(([, spy]) => spy.mock.calls.length > 0).map(([name]) => name)
  expect(loadedNames).toEqual(['it/titles'])
})
