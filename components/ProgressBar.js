import { View } from 'react-native'

/** Decorative: the text beside it states the value. `fraction` is 0 to 1. */
export default function ProgressBar({ fraction, isMuted = false, className = '' }) {
  return (
    <View aria-hidden className={`h-1.5 overflow-hidden rounded-full bg-primary/15 ${className}`}>
      <View
        className={`h-full rounded-full ${isMuted ? 'bg-muted' : 'bg-accent-text'}`}
        style={{ width: `${Math.min(1, fraction) * 100}%` }}
      />
    </View>
  )
}
