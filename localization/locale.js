import { LANGUAGES } from '../domain/learn/taxonomy.js'

const DEFAULT_LOCALES = { en: 'en-GB', fr: 'fr-FR', es: 'es-ES', it: 'it-IT' }

export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', es: 'Español', it: 'Italiano' }

function getTagLanguage(languageTag) {
  return languageTag.split('-')[0]
}

/** The first of the device's languages that the app speaks, or English. */
export function chooseLanguage(languageTags) {
  return languageTags.map(getTagLanguage).find((code) => LANGUAGES.includes(code)) ?? 'en'
}

/** The device's regional variant of `language`, such as en-US, which orders dates its own way. */
export function chooseLocale(language, languageTags) {
  return languageTags.find((tag) => getTagLanguage(tag) === language) ?? DEFAULT_LOCALES[language]
}
