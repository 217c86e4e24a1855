import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'

import Card from '../../components/Card.js'
import Chip from '../../components/Chip.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { useSvgId } from '../../components/useSvgId.js'
import { KP_INTERVAL_MS, MAX_KP } from '../../contracts/feeds.js'
import { getKpLevel } from '../../domain/live/kp.js'
import { useLocale } from '../../state/language.js'
import { getKpTone } from './kpTone.js'

const CURTAIN_PATHS = [
  'M0 0H360V62C310 104 268 40 214 66S96 44 0 20Z',
  'M110 0H360V104C318 62 280 112 232 70S150 40 110 0Z',
]

/** Aurora curtains whose brightness follows `kp`. */
function Curtains({ kp }) {
  const { colors } = useTheme()
  const gradientId = useSvgId()
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-28">
      <Svg width="100%" height="100%" viewBox="0 0 360 112" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.violet} stopOpacity={0.15} />
            <Stop offset="0.55" stopColor={colors.accentText} stopOpacity={0.45} />
            <Stop offset="1" stopColor={colors.accentText} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {CURTAIN_PATHS.map((path) => (
          <Path
            key={path}
            d={path}
            fill={`url(#${gradientId})`}
            opacity={0.15 + (0.4 * kp) / MAX_KP}
          />
        ))}
      </Svg>
    </View>
  )
}

function KpScale({ kp }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: MAX_KP }, (_, index) => {
        const fill = getKpTone(index + 1) === 'warning' ? 'bg-warning' : 'bg-accent-text'
        const surface = index < Math.round(kp) ? fill : 'bg-track'
        return <View key={index} className={`h-1.5 flex-1 rounded-full ${surface}`} />
      })}
    </View>
  )
}

export default function KpSummary({ current: { kp, time } }) {
  const { t } = useTranslation()
  const { formatDay, formatNumber, formatTime } = useLocale()
  const level = getKpLevel(kp)
  const startTimeMs = Date.parse(time)
  return (
    <Card className="gap-3">
      <Curtains kp={kp} />
      <View>
        <Text variant="label" tone="secondary">
          {t('live:aurora.measured', {
            day: formatDay(startTimeMs, 'weekdayShort'),
            start: formatTime(startTimeMs),
            end: formatTime(startTimeMs + KP_INTERVAL_MS),
          })}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="hero">{t('live:aurora.kp', { kp: formatNumber(kp, 1) })}</Text>
          <Chip tone={getKpTone(kp)} label={t(`live:aurora.levels.${level}`)} />
        </View>
      </View>
      <KpScale kp={kp} />
      <Text tone="secondary">{t(`live:aurora.meanings.${level}`)}</Text>
    </Card>
  )
}
