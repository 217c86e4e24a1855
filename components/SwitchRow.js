import { View } from 'react-native'

import Row from './Row.js'

// Drawn here because the native switch has parts that night mode cannot tint.
export default function SwitchRow({ value, onChange, ...props }) {
  const track = value ? 'items-end border-accent-text bg-accent' : 'border-track bg-raised'
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View className={`h-7 w-12 justify-center rounded-full border px-0.5 ${track}`}>
          <View className={`size-[22px] rounded-full ${value ? 'bg-primary' : 'bg-muted'}`} />
        </View>
      }
      {...props}
    />
  )
}
