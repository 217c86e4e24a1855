import { Pressable, View } from 'react-native'

import Icon from './Icon.js'
import Text from './Text.js'

/** A settings or list row. `trailing` replaces the chevron that a pressable row shows. */
export default function Row({ icon, leading, title, subtitle, value, tone, trailing, ...props }) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? 'accentText'} />}
      <View className="flex-1 gap-0.5">
        <Text tone={tone} className="font-medium">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value && (
        <Text tone="secondary" className="max-w-[50%] text-right">
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={16} tone="muted" />)}
    </>
  )
  const classes = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3'
  if (!props.onPress) {
    return (
      <View className={classes} {...props}>
        {content}
      </View>
    )
  }
  return (
    <Pressable role="button" className={`${classes} active:bg-raised`} {...props}>
      {content}
    </Pressable>
  )
}
