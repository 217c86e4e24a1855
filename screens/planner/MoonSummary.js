import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import MoonPhase from '../../components/MoonPhase.js'
import Text from '../../components/Text.js'
import { useNightText } from '../../components/useNightText.js'

const MAXIMUM_MOON_SIZE = 140
const MOON_WIDTH_FRACTION = 0.34

/** The Moon in its phase, with its name and illumination above `children`. */
export default function MoonSummary({ phase, latitude, children }) {
  const { t } = useTranslation()
  const { describeIllumination } = useNightText()
  const { width, fontScale } = useWindowDimensions()
  const size = Math.round(Math.min(MAXIMUM_MOON_SIZE, (width * MOON_WIDTH_FRACTION) / fontScale))
  return (
    <View className="flex-row items-center gap-5 py-2">
      <MoonPhase phase={phase} latitude={latitude} size={size} />
      <View accessible className="flex-1 gap-0.5">
        <Text variant="heading">{t(`sky:phases.${phase.name}`)}</Text>
        <Text variant="caption" tone="muted">
          {describeIllumination(phase)}
        </Text>
        {children}
      </View>
    </View>
  )
}
