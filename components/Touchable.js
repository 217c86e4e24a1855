import { cssInterop } from 'nativewind'
import { Pressable } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { PRESS_SPRING } from './theme.js'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

/** A button that shrinks while pressed. */
function Touchable({ pressedScale = 0.96, style, ...props }) {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(pressedScale, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
      {...props}
    />
  )
}

export default cssInterop(Touchable, { className: 'style' })
