import { validateArticles } from './validateArticles.js'
import { validateQuestions } from './validateQuestions.js'

/** Returns every problem of a library from `readLibrary`, as `{ file, cause }`. */
export function validateLibrary(library) {
  return [...library.problems, ...validateArticles(library), ...validateQuestions(library)]
}
