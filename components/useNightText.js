import { useTranslation } from 'react-i18next'

import { getDurationMs } from '../domain/sky/intervals.js'
import { useLocale } from '../state/language.js'

const ILLUMINATION_STEP = 0.05
const UNBREAKABLE_DASH = '\u00a0–\u2060\u00a0'

/** Descriptions of a night that Home and the planner share. */
export function useNightText() {
  const { t } = useTranslation()
  const { formatPercent, formatTime } = useLocale()
  return {
    // The mean-phase formula is too coarse for single percentage points.
    describeIllumination: ({ illumination }) =>
      t('sky:illumination', {
        percent: formatPercent(Math.round(illumination / ILLUMINATION_STEP) * ILLUMINATION_STEP),
      }),

    describeBestWindow({ bestWindow, bounds, location }) {
      if (!bestWindow) return t('sky:neverDark')
      if (getDurationMs(bestWindow) === getDurationMs(bounds)) return t('sky:darkAllDay')
      const times = [bestWindow.startMs, bestWindow.endMs].map((timeMs) =>
        formatTime(timeMs, location.timeZone)
      )
      return t('sky:darkest', { range: times.join(UNBREAKABLE_DASH) })
    },
  }
}
