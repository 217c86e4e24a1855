import Ionicons from '@expo/vector-icons/Ionicons.js'

import { useTheme } from './ThemeProvider.js'

/** A decorative Ionicons glyph. `tone` names a theme colour. */
export default function Icon({ name, size = 20, tone = 'primary' }) {
  const { colors } = useTheme()
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />
}
