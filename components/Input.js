import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { useTheme } from './ThemeProvider.js'

/** A themed text box. `label` is its accessible name; `leading` and `trailing` stand inside it. */
export default function Input({ label, hasError, leading, trailing, onBlur, onFocus, ...props }) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const validBorder = isFocused ? 'border-accent-text' : 'border-primary/15'
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-button border bg-panel pl-3.5 ${hasError ? 'border-error' : validBorder}`}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accentText}
        cursorColor={colors.accentText}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 py-3 pr-3.5 text-[16px] text-primary ${props.multiline ? 'min-h-24' : ''}`}
        style={{ outlineWidth: 0, outlineStyle: 'solid' }}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </View>
  )
}
