import { searchEntries } from '../domain/learn/search.js'
import { getQuestionArticleId } from '../domain/quiz/questionId.js'
import loaders from './generated/loaders.cjs'

/** `{ id, category, level, isPro, planetIds, minutes }` of every article, in reading order. */
export const ARTICLES = loaders.catalogue()

const articlesById = new Map(ARTICLES.map((article) => [article.id, article]))

/** `undefined` for an unknown id, which a link or a backup may hold. */
export function findArticle(articleId) {
  return articlesById.get(articleId)
}

export function listCategoryArticles(category) {
  return ARTICLES.filter((article) => article.category === category)
}

export function getArticleTitle(articleId, language) {
  return loaders[`${language}/titles`]()[articleId]
}

export function getArticleBlocks({ id, category }, language) {
  return loaders[`${language}/bodies/${category}`]()[id]
}

export function searchArticles(query, language) {
  return searchEntries(loaders[`${language}/search`](), query).map(findArticle)
}

export function listQuestions({ category, level }, language) {
  const questions = loaders[`${language}/questions/${category}`]()
  return questions.filter((question) => question.level === level)
}

export function findQuestionArticle(questionId) {
  return findArticle(getQuestionArticleId(questionId))
}

/** `undefined` for an unknown id. */
export function findQuestion(questionId, language) {
  const article = findQuestionArticle(questionId)
  return article && listQuestions(article, language).find(({ id }) => id === questionId)
}
