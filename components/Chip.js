import { View } from 'react-native'

import Icon from './Icon.js'
import Text from './Text.js'

export const TINTED_SURFACE_CLASSES = {
  accentText: 'border-accent-text/35 bg-accent-text/10',
  warning: 'border-warning/35 bg-warning/10',
  error: 'border-error/35 bg-error/10',
  secondary: 'border-divider bg-raised',
}

export default function Chip({ label, icon, tone = 'accentText', children, ...props }) {
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-chip border px-2.5 py-1 ${TINTED_SURFACE_CLASSES[tone]}`}
      {...props}
    >
      {children}
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text
        variant="caption"
        tone={tone}
        className="shrink font-semibold"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  )
}
