import { View } from 'react-native'

import Text from './Text.js'

/** A capital label over its content, with an optional `footnote` below. */
export default function Section({ title, footnote, children }) {
  return (
    <View className="mt-2 gap-3">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
      {footnote && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  )
}
