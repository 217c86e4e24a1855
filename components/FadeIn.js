import { useEffect } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

const STAGGER_MS = 40
const RISE_DISTANCE = 12

/** Fades and raises its children on first appearance. `index` staggers siblings. */
export default function FadeIn({ index = 0, style, children }) {
  const progress = useSharedValue(0)

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: 240 })))
  }, [index, progress])

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }))
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
}
