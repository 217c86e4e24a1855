import { View } from 'react-native'

import Pulse from './Pulse.js'

/** A placeholder block. `className` gives its size and radius. */
export default function Skeleton({ className = 'h-4 w-24 rounded-chip' }) {
  return (
    <Pulse>
      <View className={`bg-raised ${className}`} />
    </Pulse>
  )
}
