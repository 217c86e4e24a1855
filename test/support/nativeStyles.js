import { execFileSync } from 'node:child_process'
import { Platform } from 'react-native'
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
})

/** Registers the app's classes as Metro does for a phone. NativeWind resets them between tests. */
export function loadNativeStyles() {
  setupAllComponents()
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] })
}
