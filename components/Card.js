import { View } from 'react-native'

import Touchable from './Touchable.js'

/** A panel, which is a button when it has `onPress`. */
export default function Card({ isPadded = true, className = '', ...props }) {
  const padding = isPadded ? 'p-4' : ''
  const classes = `overflow-hidden rounded-card border border-divider bg-panel ${padding} ${className}`
  if (props.onPress) return <Touchable pressedScale={0.98} className={classes} {...props} />
  return <View className={classes} {...props} />
}
