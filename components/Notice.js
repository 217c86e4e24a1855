import { View } from 'react-native'

import { TINTED_SURFACE_CLASSES } from './Chip.js'
import Icon from './Icon.js'
import Text from './Text.js'
import Touchable from './Touchable.js'
import { useAnnouncement } from './useAnnouncement.js'

/** An inline banner, announced unless its `tone` is the neutral `secondary`. `action` is `{ label, onPress }`. */
export default function Notice({ message, icon = 'alert-circle', tone = 'warning', action }) {
  useAnnouncement(tone === 'secondary' ? null : message)
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-button border px-3 ${TINTED_SURFACE_CLASSES[tone]}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center"
        >
          <Text variant="caption" className="text-center font-semibold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}
