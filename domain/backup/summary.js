/** The counts by which a user recognises a backup. */
export function summarizeBackup({ progress, articles, plans }) {
  return {
    xp: progress.xp,
    quizCount: progress.totals.quizCount,
    readCount: Object.values(articles).filter(({ readAt }) => readAt).length,
    planCount: plans.length,
  }
}
