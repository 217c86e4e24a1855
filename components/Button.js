import { ActivityIndicator } from 'react-native'

import Icon from './Icon.js'
import Text from './Text.js'
import { useTheme } from './ThemeProvider.js'
import Touchable from './Touchable.js'

const VARIANTS = {
  primary: { surface: 'bg-accent border-accent-text/40', tone: 'onAccent' },
  secondary: { surface: 'bg-raised border-divider', tone: 'primary' },
  danger: { surface: 'bg-error/10 border-error/40', tone: 'error' },
  plain: { surface: 'border-transparent', tone: 'accentText' },
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { colors } = useTheme()
  const { surface, tone } = VARIANTS[variant]
  const opacity = disabled ? 'opacity-40' : ''
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button border px-4 py-2 ${surface} ${opacity} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  )
}
