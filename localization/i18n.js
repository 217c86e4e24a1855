// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'
import { createInstance } from 'i18next'

import en from './en/index.js'
import es from './es/index.js'
import fr from './fr/index.js'
import it from './it/index.js'

// Getters, so that Metro's inline requires evaluate only the language in use.
const RESOURCE_GETTERS = { en: () => en, fr: () => fr, es: () => es, it: () => it }

/** An i18next instance for one language. `locale` formats `{{count, number}}`. */
export function createI18n(language, locale = language) {
  const i18n = createInstance({
    lng: language,
    fallbackLng: false,
    resources: { [language]: RESOURCE_GETTERS[language]() },
    initAsync: false,
    // React renders strings as text. A value may itself contain "{{", which must stay as typed.
    interpolation: { escapeValue: false, skipOnVariables: true },
  })
  i18n.init()
  const numberFormat = new Intl.NumberFormat(locale)
  i18n.services.formatter.add('number', (value) => numberFormat.format(value))
  return i18n
}
