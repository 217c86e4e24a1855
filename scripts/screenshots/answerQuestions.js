import { listAllQuestions } from '../../dev/simulateLearner.js'

const DOUBLE_TAP_CLEARANCE_MS = 400

/** Answers the question on screen and leaves its feedback open. */
export async function answerQuestion({ page, language, pressControl }, isCorrect) {
  const prompt = await page.getByTestId('prompt').textContent()
  const { options, correctIndex } = listAllQuestions(language).find(
    (question) => question.prompt === prompt
  )
  await page.waitForTimeout(DOUBLE_TAP_CLEARANCE_MS)
  await pressControl(options[isCorrect ? correctIndex : (correctIndex + 1) % 4])
}

/** Answers and continues once for each boolean of `results`. */
export async function answerQuestions(driver, results) {
  const { page, t } = driver
  const continueLabel = new RegExp(`^(${t('common:continue')}|${t('quiz:seeResult')})$`)
  for (const isCorrect of results) {
    await answerQuestion(driver, isCorrect)
    await page.waitForTimeout(DOUBLE_TAP_CLEARANCE_MS)
    await driver.pressControl(continueLabel)
  }
}
