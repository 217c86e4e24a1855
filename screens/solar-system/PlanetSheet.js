import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Pressable, ScrollView, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import IconButton from '../../components/IconButton.js'
import Text from '../../components/Text.js'
import { SCREEN_MARGIN } from '../../components/theme.js'
import { BODY_FACTS } from '../../domain/solar-system/facts.js'
import { clamp } from '../../utils/numbers.js'
import PlanetDetail from './PlanetDetail.js'

// A released sheet settles where its velocity would have carried it in this time.
const FLING_PROJECTION_SECONDS = 0.15
const CLOSING_HEIGHT_FRACTION = 0.6

function SheetHeader({ bodyId, isExpanded, onToggle, onClose }) {
  const { t } = useTranslation()
  const name = t(`common:bodies.${bodyId}`)
  const kind = t(`solarSystem:kinds.${BODY_FACTS[bodyId].kind}`)

  // The sheet is not modal, so a screen reader does not notice it opening.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(name)
  }, [name])

  return (
    <View className="flex-row items-center pb-1 pl-4 pr-2 pt-5">
      <View className="flex-1">
        <Text variant="label" tone="accentText">
          {`${kind} · ${t(`solarSystem:positions.${bodyId}`)}`}
        </Text>
        <Text variant="display" role="heading">
          {name}
        </Text>
      </View>
      <IconButton isPlain icon="close" label={t('common:close')} onPress={onClose} />
      <Pressable
        role="button"
        aria-label={t('solarSystem:detail.expand')}
        aria-expanded={isExpanded}
        className="absolute inset-x-1/3 top-0 h-11 items-center pt-2 active:opacity-60"
        onPress={onToggle}
      >
        <View className="h-1 w-9 rounded-full bg-track" />
      </Pressable>
    </View>
  )
}

/** Unlike `Sheet` it is not modal: the scene above it still takes gestures. */
export default function PlanetSheet({ bodyId, heights, isExpanded, onExpandedChange, onClose }) {
  const { bottom } = useSafeAreaInsets()
  const { collapsedHeight, expandedHeight } = heights
  const height = useSharedValue(0)
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }))
  const restingHeight = isExpanded ? expandedHeight : collapsedHeight

  useEffect(() => {
    height.set(withTiming(restingHeight))
  }, [height, restingHeight])

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .onUpdate(({ translationY }) => {
      height.set(clamp(restingHeight - translationY, 0, expandedHeight))
    })
    .onEnd(({ translationY, velocityY }) => {
      const projectedHeight = restingHeight - translationY - velocityY * FLING_PROJECTION_SECONDS
      if (projectedHeight < CLOSING_HEIGHT_FRACTION * collapsedHeight) return onClose()
      const shouldExpand = projectedHeight > (collapsedHeight + expandedHeight) / 2
      height.set(withTiming(shouldExpand ? expandedHeight : collapsedHeight))
      onExpandedChange(shouldExpand)
    })

  return (
    <Animated.View style={heightStyle}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 overflow-hidden rounded-t-sheet border border-b-0 border-hairline bg-panel"
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <SheetHeader
              bodyId={bodyId}
              isExpanded={isExpanded}
              onToggle={() => onExpandedChange(!isExpanded)}
              onClose={onClose}
            />
          </View>
        </GestureDetector>
        <ScrollView
          key={bodyId}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom: bottom + SCREEN_MARGIN }}
        >
          <PlanetDetail bodyId={bodyId} />
        </ScrollView>
      </View>
    </Animated.View>
  )
}
