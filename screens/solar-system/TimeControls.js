import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import IconButton from '../../components/IconButton.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import Touchable from '../../components/Touchable.js'
import {
  getScrubberOffsetMs,
  getScrubberPosition,
  TIME_SPEEDS,
} from '../../domain/solar-system/timeScale.js'
import { useClock } from '../../state/clock.js'
import { useTimeStatus } from './useTimeStatus.js'

function SliderRow({ label, valueText, isFilled, children, ...sliderProps }) {
  const { colors } = useTheme()
  return (
    <View className="flex-row items-center gap-1 pl-4 pr-1">
      <View aria-hidden className="min-w-[92px]">
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text variant="caption" isNumeric maxFontSizeMultiplier={1.3} className="font-semibold">
          {valueText}
        </Text>
      </View>
      <Slider
        tapToSeek
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumTrackTintColor={isFilled ? colors.accentText : colors.track}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={{ flex: 1, height: 44 }}
        {...sliderProps}
      />
      <View className="min-w-14 items-center">{children}</View>
    </View>
  )
}

export default function TimeControls({ simulation }) {
  const { t } = useTranslation()
  const { getTimeMs } = useClock()
  const status = useTimeStatus(simulation)
  return (
    <View className="py-1">
      <SliderRow
        isFilled
        label={t('solarSystem:time.speed')}
        valueText={status.speedText}
        maximumValue={TIME_SPEEDS.length - 1}
        step={1}
        value={TIME_SPEEDS.indexOf(status.speed)}
        onValueChange={(index) => simulation.setSpeed(TIME_SPEEDS[Math.round(index)])}
      >
        <IconButton
          isPlain
          icon={status.toggleIcon}
          label={status.toggleLabel}
          onPress={simulation.togglePause}
        />
      </SliderRow>
      <SliderRow
        label={t('solarSystem:time.date')}
        valueText={status.dateText}
        value={getScrubberPosition(status.offsetMs)}
        onValueChange={(position) =>
          simulation.setTime(getTimeMs() + getScrubberOffsetMs(position))
        }
      >
        <Touchable
          className="min-h-11 min-w-11 items-center justify-center"
          onPress={() => simulation.setTime(getTimeMs())}
        >
          <Text
            variant="caption"
            tone="accentText"
            maxFontSizeMultiplier={1.3}
            className="font-semibold"
          >
            {t('solarSystem:time.now')}
          </Text>
        </Touchable>
      </SliderRow>
    </View>
  )
}
