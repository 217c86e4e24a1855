import { useTranslation } from 'react-i18next'

import Chip from '../../components/Chip.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import { getFlareStrength, getFlareTimeMs } from '../../domain/live/kp.js'
import { useLocale } from '../../state/language.js'
import { capitalize } from '../../utils/formatters.js'

const TONES_BY_STRENGTH = { medium: 'warning', major: 'error' }

function FlareRow({ flare }) {
  const { t } = useTranslation()
  const { formatDay, formatTime } = useLocale()
  const strength = getFlareStrength(flare)
  const timeMs = getFlareTimeMs(flare)
  return (
    <Row
      accessible
      title={`${capitalize(formatDay(timeMs, 'short'))} · ${formatTime(timeMs)}`}
      subtitle={t(`live:aurora.flareStrengths.${strength}`)}
      trailing={
        flare.peakClass && (
          <Chip tone={TONES_BY_STRENGTH[strength] ?? 'secondary'} label={flare.peakClass} />
        )
      }
    />
  )
}

export default function FlareList({ flares, isAvailable }) {
  const { t } = useTranslation()
  return (
    <RowGroup>
      {flares.length === 0 && (
        <Row
          icon="sunny-outline"
          title={isAvailable ? t('live:aurora.noFlares') : t('live:aurora.flaresUnavailable')}
        />
      )}
      {[...flares].reverse().map((flare, index) => (
        <FlareRow key={index} flare={flare} />
      ))}
    </RowGroup>
  )
}
