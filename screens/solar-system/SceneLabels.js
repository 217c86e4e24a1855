import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { PixelRatio, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import Text from '../../components/Text.js'
import { BODY_IDS } from '../../domain/solar-system/facts.js'

function SceneLabel({ bodyId, simulation }) {
  const { t } = useTranslation()
  const position = useSharedValue(null)

  useEffect(() => {
    let previous = {}
    return simulation.subscribe(() => {
      const label = simulation.getFrame()?.labels[bodyId]
      const x = label && PixelRatio.roundToNearestPixel(label.x)
      const y = label && PixelRatio.roundToNearestPixel(label.y)
      if (x === previous.x && y === previous.y) return
      previous = { x, y }
      position.set(label ? { x, y } : null)
    })
  }, [simulation, bodyId, position])

  const style = useAnimatedStyle(() => {
    const point = position.get()
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    }
  })

  return (
    <Animated.View
      testID={`scene-label-${bodyId}`}
      style={[{ position: 'absolute' }, style]}
      onLayout={({ nativeEvent }) => simulation.setLabelSize(bodyId, nativeEvent.layout)}
    >
      <Text
        variant="label"
        tone="secondary"
        maxFontSizeMultiplier={1.3}
        className="rounded bg-background/50 px-0.5"
      >
        {t(`common:bodies.${bodyId}`)}
      </Text>
    </Animated.View>
  )
}

/** The scene's tap gesture handles presses on the labels; screen readers use the body list. */
export default function SceneLabels({ simulation }) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {BODY_IDS.map((bodyId) => (
        <SceneLabel key={bodyId} bodyId={bodyId} simulation={simulation} />
      ))}
    </View>
  )
}
