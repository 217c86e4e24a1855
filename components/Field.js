import { View } from 'react-native'

import Icon from './Icon.js'
import Text from './Text.js'
import { useAnnouncement } from './useAnnouncement.js'

/** The label above a form control, and its `error` or `hint` below. */
export default function Field({ label, error, hint, className = '', children }) {
  useAnnouncement(error)
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label">{label}</Text>
      {children}
      {error && (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={16} tone="error" />
          <Text variant="caption" tone="error" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  )
}
