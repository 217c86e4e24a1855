import { useEffect } from 'react'
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { useIsVisible } from '../state/appState.js'

/** Fades its children in and out while the screen is visible. */
export default function Pulse({ children }) {
  const opacity = useSharedValue(1)
  const isVisible = useIsVisible()

  useEffect(() => {
    if (!isVisible) return
    opacity.set(1)
    opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true))
    return () => cancelAnimation(opacity)
  }, [isVisible, opacity])

  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View aria-hidden style={style}>
      {children}
    </Animated.View>
  )
}
