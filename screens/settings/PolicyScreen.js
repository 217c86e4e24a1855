import { View } from 'react-native'

import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'

/** `sections` is a list of `{ title, text }`, which `children` follow. */
export default function PolicyScreen({ title, summary, sections, children }) {
  return (
    <Screen title={title}>
      <View className="rounded-card border border-accent-text/35 bg-accent-text/10 p-4">
        <Text variant="heading">{summary}</Text>
      </View>
      {sections.map((section) => (
        <View key={section.title} className="my-1 gap-1">
          <Text variant="heading" role="heading">
            {section.title}
          </Text>
          <Text tone="secondary">{section.text}</Text>
        </View>
      ))}
      {children}
    </Screen>
  )
}
