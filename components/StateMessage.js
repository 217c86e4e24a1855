import { View } from 'react-native'

import Button from './Button.js'
import Icon from './Icon.js'
import Text from './Text.js'

/** An empty, error, locked or offline state. `action` is `{ label, onPress }`. */
export default function StateMessage({ icon, tone = 'accentText', title, message, action }) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 size-24 items-center justify-center rounded-full border border-divider">
        <View className="size-16 items-center justify-center rounded-full bg-raised">
          <Icon name={icon} size={30} tone={tone} />
        </View>
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      {message && (
        <Text tone="muted" className="max-w-[340px] text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3 min-w-[180px]" {...action} />}
    </View>
  )
}
