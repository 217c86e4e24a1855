import { getQuestionArticleId } from '../../domain/quiz/questionId.js'
import { LANGUAGES } from '../../domain/learn/taxonomy.js'
import { normalizeSearchText } from '../../utils/text.js'

const MAX_LONGEST_CORRECT_SHARE = 0.35
const MIN_TRANSLATION_LENGTH_RATIO = 0.6

function isCorrectOptionLongest({ options, correctIndex }, language) {
  const correctLength = options[language][correctIndex].length
  return options[language].every(
    (option, index) => index === correctIndex || option.length < correctLength
  )
}

function* validateTranslatedField(question, field, language) {
  const { [language]: text, en: englishText } = question[field]
  if (text === englishText) yield `${field}.${language} is a copy of the English`
  if (text.length < englishText.length * MIN_TRANSLATION_LENGTH_RATIO) {
    yield `${field}.${language} is truncated: ${text.length} characters against ${englishText.length}`
  }
}

function* validateQuestion(question, articlesById) {
  const article = articlesById.get(question.articleId)
  if (article?.category !== question.category || article?.level !== question.level) {
    yield `articleId "${question.articleId}" is not a ${question.level} ${question.category} article`
  }
  if (getQuestionArticleId(question.id) !== question.articleId) {
    yield `expected an id of the form "${question.articleId}-<number>"`
  }
  for (const language of LANGUAGES) {
    if (new Set(question.options[language].map((text) => text.toLowerCase())).size !== 4) {
      yield `options.${language} are not four distinct texts`
    }
    if (language === 'en') continue
    yield* validateTranslatedField(question, 'prompt', language)
    yield* validateTranslatedField(question, 'explanation', language)
  }
}

function* validateOptionLengths(questions) {
  for (const language of LANGUAGES) {
    const longestIds = questions
      .filter((question) => isCorrectOptionLongest(question, language))
      .map(({ id }) => id)
    if (longestIds.length > questions.length * MAX_LONGEST_CORRECT_SHARE) {
      yield (
        `${language}: the correct option is the longest in ${longestIds.length} of ` +
        `${questions.length} questions; the limit is ${MAX_LONGEST_CORRECT_SHARE * 100}% ` +
        `(${longestIds.join(', ')})`
      )
    }
  }
}

/** Yields `{ file, cause }` for each rule that a question or a question file breaks. */
export function* validateQuestions({ articles, questionFiles }) {
  const articlesById = new Map(articles.map((article) => [article.id, article]))
  const firstIdsByKey = new Map()

  function* validateUniqueness({ id, prompt }) {
    const keys = [
      ['id', id],
      ...LANGUAGES.map((language) => [`prompt.${language}`, normalizeSearchText(prompt[language])]),
    ]
    for (const [field, value] of keys) {
      const key = `${field}:${value}`
      if (firstIdsByKey.has(key)) yield `duplicate ${field}, first in "${firstIdsByKey.get(key)}"`
      else firstIdsByKey.set(key, id)
    }
  }

  for (const { file, questions } of questionFiles) {
    for (const question of questions) {
      const causes = [...validateQuestion(question, articlesById), ...validateUniqueness(question)]
      yield* causes.map((cause) => ({ file, cause: `"${question.id}": ${cause}` }))
    }
    for (const cause of validateOptionLengths(questions)) yield { file, cause }
  }
}
