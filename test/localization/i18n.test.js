import { chooseLanguage, chooseLocale } from '../../localization/locale.js'

test.each([
  [['it-CH', 'en-US'], 'it'],
  [['de-DE', 'fr-FR'], 'fr'],
  [['ja-JP'], 'en'],
])('chooseLanguage for %j is %s', (languageTags, expectedLanguage) => {
  expect(chooseLanguage(languageTags)).toBe(expectedLanguage)
})

test.each([
  ['en', 'en-US'],
  ['fr', 'fr-FR'],
])('chooseLocale for %s on an en-US device is %s', (language, expectedLocale) => {
  expect(chooseLocale(language, ['en-US'])).toBe(expectedLocale)
})

describe('without Intl.PluralRules and Intl.Locale, as on Hermes', () => {
  const { PluralRules, Locale } = Intl
  beforeAll(() => {
    delete Intl.PluralRules
    delete Intl.Locale
  })
  afterAll(() => Object.assign(Intl, { PluralRules, Locale }))

  test.each([
    ['en', 0, '0 days'],
    ['en', 1, '1 day'],
    ['fr', 0, '0 jour'],
    ['fr', 1200, '1\u202f200 jours'],
    ['es', 0, '0 días'],
    ['it', 12000, '12.000 giorni'],
  ])('%s writes %i as "%s"', (language, count, expectedText) => {
    const { createI18n } = require('../../localization/i18n.js')

    expect(createI18n(language).t('progress:days', { count })).toBe(expectedText)
  })
})
