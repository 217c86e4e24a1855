import { ARTICLES_PER_LEVEL, LEVELS, QUESTIONS_PER_ARTICLE } from '../../domain/learn/taxonomy.js'
import { validateArticles } from './validateArticles.js'
import { validateQuestions } from './validateQuestions.js'

const ARTICLES_PER_CATEGORY = ARTICLES_PER_LEVEL * LEVELS.length

function* validateCounts({ categories, articles, questionFiles }) {
  for (const category of categories) {
    const articleCount = articles.filter((article) => article.category === category).length
    if (articleCount === ARTICLES_PER_CATEGORY) continue
    const cause = `has ${articleCount} articles; expected ${ARTICLES_PER_CATEGORY}`
    yield { file: `articles/${category}/index.json`, cause }
  }
  for (const { id, category, level } of articles) {
    const { file, questions } =
      questionFiles.find((entry) => entry.category === category && entry.level === level) ?? {}
    const questionCount = questions?.filter(({ articleId }) => articleId === id).length
    // An article past the last level has no question file, and its category is reported above.
    if (!file || questionCount === QUESTIONS_PER_ARTICLE) continue
    yield {
      file,
      cause: `has ${questionCount} questions on "${id}"; expected ${QUESTIONS_PER_ARTICLE}`,
    }
  }
}

/** Returns every problem of a library from `readLibrary`, as `{ file, cause }`. */
export function validateLibrary(library) {
  // A file that does not parse would cause many follow-on problems, which would bury the cause.
  if (library.problems.length > 0) return library.problems
  return [...validateCounts(library), ...validateArticles(library), ...validateQuestions(library)]
}
