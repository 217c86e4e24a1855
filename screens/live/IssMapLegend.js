import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'

import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'

function LegendItem({ label, width = 16, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg width={width} height={8}>
        {children}
      </Svg>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  )
}

function IssMapLegend({ hasLocation }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View aria-hidden className="-mt-1 flex-row flex-wrap justify-center gap-x-4">
      <LegendItem label={t('iss:legend.past')}>
        <Path d="M0 4H16" stroke={colors.secondary} strokeWidth={1.5} strokeDasharray="3.5 2.5" />
      </LegendItem>
      <LegendItem label={t('iss:legend.future')}>
        <Path d="M0 4H16" stroke={colors.accentText} strokeWidth={2} />
      </LegendItem>
      {hasLocation && (
        <LegendItem label={t('iss:legend.you')} width={8}>
          <Circle cx={4} cy={4} r={3.5} fill={colors.warning} />
        </LegendItem>
      )}
    </View>
  )
}

export default memo(IssMapLegend)
