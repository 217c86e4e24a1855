import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

import { withOpacity } from './theme.js'
import { useTheme } from './ThemeProvider.js'

/** Darkens the photo beneath it so that text stays legible. `opacities` run from top to bottom. */
export default function Scrim({ opacities = [0, 0.25, 0.9] }) {
  const { colors } = useTheme()
  return (
    <LinearGradient
      colors={opacities.map((opacity) => withOpacity(colors.background, opacity))}
      style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
    />
  )
}
