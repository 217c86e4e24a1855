import { createSearchEntry } from '../../domain/learn/search.js'
import { CATEGORIES, LANGUAGES } from '../../domain/learn/taxonomy.js'
import { applyTypography } from './typography.js'
import { countWords } from './validateArticles.js'

const WORDS_PER_MINUTE = 180

function localizeQuestion(question, language) {
  const { id, category, level, articleId, correctIndex, prompt, options, explanation } = question
  return {
    id,
    category,
    level,
    articleId,
    correctIndex,
    prompt: applyTypography(prompt[language]),
    options: options[language].map(applyTypography),
    explanation: applyTypography(explanation[language]),
  }
}

function createLanguageBundles({ articles, questionFiles }, language) {
  const versions = articles.map(({ id, category, versions: { [language]: version } }) => ({
    id,
    category,
    ...version,
  }))
  const questions = questionFiles.flatMap((file) => file.questions)
  const bundles = {
    [`${language}/titles`]: Object.fromEntries(versions.map(({ id, title }) => [id, title])),
    [`${language}/search`]: versions.map(createSearchEntry),
  }
  for (const category of CATEGORIES) {
    const isInCategory = (item) => item.category === category
    bundles[`${language}/bodies/${category}`] = Object.fromEntries(
      versions.filter(isInCategory).map(({ id, blocks }) => [id, blocks])
    )
    bundles[`${language}/questions/${category}`] = questions
      .filter(isInCategory)
      .map((question) => localizeQuestion(question, language))
  }
  return bundles
}

/** Returns the text of each generated file, by path. */
export function createBundles(library) {
  const catalogue = library.articles.map(({ id, category, level, isPro, planetIds, versions }) => {
    const minutes = Math.ceil(countWords(versions.en.blocks) / WORDS_PER_MINUTE)
    return { id, category, level, isPro, planetIds, minutes }
  })
  const bundles = Object.assign(
    { catalogue },
    ...LANGUAGES.map((language) => createLanguageBundles(library, language))
  )
  // Metro evaluates a module at its first require(), so each bundle loads on demand.
  const loaderLines = Object.keys(bundles).map(
    (name) => `  '${name}': () => require('./${name}.json'),\n`
  )
  return {
    'loaders.cjs': `module.exports = {\n${loaderLines.join('')}}\n`,
    ...Object.fromEntries(
      Object.entries(bundles).map(([name, data]) => [`${name}.json`, JSON.stringify(data)])
    ),
  }
}
