import { vars } from 'nativewind'
import { createContext, use } from 'react'
import { View } from 'react-native'

import { createColorVariables, DAY_COLORS, NIGHT_COLORS } from './theme.js'

function createTheme(isNight, colors) {
  return { isNight, colors, variables: vars(createColorVariables(colors)) }
}

const DAY_THEME = createTheme(false, DAY_COLORS)
const NIGHT_THEME = createTheme(true, NIGHT_COLORS)

const ThemeContext = createContext(DAY_THEME)

/** `{ isNight, colors }`, for what takes no class name: SVG, the navigator, native props. */
export function useTheme() {
  return use(ThemeContext)
}

/** Supplies the colour variables to the classes below it. A `Modal` needs one of its own. */
export function ThemeScope({ children }) {
  const { variables } = useTheme()
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  )
}

export default function ThemeProvider({ isNight, children }) {
  return (
    <ThemeContext value={isNight ? NIGHT_THEME : DAY_THEME}>
      <ThemeScope>
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </ThemeContext>
  )
}
