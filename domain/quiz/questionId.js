/** A question id is `<articleId>-<number>`, so its bundle is known without loading any. */
export function getQuestionArticleId(questionId) {
  return questionId.replace(/-\d+$/, '')
}
