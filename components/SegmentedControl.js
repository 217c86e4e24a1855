import { View } from 'react-native'

import Text from './Text.js'
import Touchable from './Touchable.js'

/** `options` are `{ value, label }`; `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button border border-divider bg-background/60 p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value
        const surface = isSelected
          ? 'border-accent-text/50 bg-accent-text/10'
          : 'border-transparent'
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-chip border px-2 ${surface}`}
          >
            <Text
              variant="caption"
              tone={isSelected ? 'accentText' : 'secondary'}
              className="text-center font-semibold"
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
