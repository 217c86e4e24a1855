import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Text from '../../components/Text.js'
import { CARD_GAP } from '../../components/theme.js'
import Touchable from '../../components/Touchable.js'
import { BODY_IDS } from '../../domain/solar-system/facts.js'
import BodyThumbnail from './BodyThumbnail.js'
import TimeControls from './TimeControls.js'

/** The time controls above a strip of the Sun and planets. */
export default function ControlPanel({ simulation, onHeightChange }) {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="px-3"
      style={{ paddingBottom: Math.max(bottom, CARD_GAP) }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View className="overflow-hidden rounded-sheet border border-hairline bg-panel/90">
        <TimeControls simulation={simulation} />
        <View className="h-px bg-hairline" />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: 4 }}
        >
          {BODY_IDS.map((bodyId) => (
            <Touchable
              key={bodyId}
              className="min-w-16 items-center gap-1 px-1 pb-2 pt-2.5"
              onPress={() => simulation.selectBody(bodyId)}
            >
              <BodyThumbnail bodyId={bodyId} />
              <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
                {t(`common:bodies.${bodyId}`)}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </View>
  )
}
