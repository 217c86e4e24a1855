import { readFileSync } from 'node:fs'
import path from 'node:path'
import { z } from 'zod'

import { ARTICLES_PER_LEVEL, LANGUAGES, LEVELS } from '../../domain/learn/taxonomy.js'
import { parseArticle } from './parseArticle.js'

const BODY_IDS = 'sun mercury venus earth moon mars jupiter saturn uranus neptune'.split(' ')

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case id')
const createTextSchema = (maxLength) => z.string().trim().min(1).max(maxLength)
const createTranslationsSchema = (schema) => z.record(z.enum(LANGUAGES), schema)

const indexSchema = z.array(
  z.strictObject({ id: idSchema, isPro: z.boolean(), planetIds: z.array(z.enum(BODY_IDS)) })
)

function createQuestionsSchema(category, level) {
  return z.array(
    z.strictObject({
      id: idSchema,
      category: z.literal(category),
      level: z.literal(level),
      articleId: idSchema,
      prompt: createTranslationsSchema(createTextSchema(160)),
      options: createTranslationsSchema(z.array(createTextSchema(90)).length(4)),
      correctIndex: z.int().min(0).max(3),
      explanation: createTranslationsSchema(createTextSchema(280)),
    })
  )
}

function describeError(error) {
  if (error instanceof z.ZodError) return z.prettifyError(error)
  return error.code === 'ENOENT' ? 'file is missing' : error.message
}

/** Returns the articles and question files that parse, and a problem for each file that does not. */
export function readLibrary(contentDirectory, categories) {
  const problems = []

  function parseFile(file, parseText) {
    try {
      return parseText(new TextDecoder().decode(readFileSync(path.join(contentDirectory, file))))
    } catch (error) {
      problems.push({ file, cause: describeError(error) })
      return null
    }
  }

  function parseJsonFile(file, schema) {
    return parseFile(file, (text) => schema.parse(JSON.parse(text))) ?? []
  }

  function readArticles(category) {
    return parseJsonFile(`articles/${category}/index.json`, indexSchema).map((entry, index) => {
      const directory = `articles/${category}/${entry.id}`
      const level = LEVELS[Math.floor(index / ARTICLES_PER_LEVEL)]
      const versions = Object.fromEntries(
        LANGUAGES.map((language) => [
          language,
          parseFile(`${directory}/${language}.md`, parseArticle),
        ])
      )
      return { ...entry, category, level, directory, versions }
    })
  }

  function readQuestionFiles(category) {
    return LEVELS.map((level) => {
      const file = `questions/${category}/${level}.json`
      const questions = parseJsonFile(file, createQuestionsSchema(category, level))
      return { file, category, level, questions }
    })
  }

  return {
    categories,
    articles: categories.flatMap(readArticles),
    questionFiles: categories.flatMap(readQuestionFiles),
    problems,
  }
}
