import nativewindPreset from 'nativewind/preset'

import { TAILWIND_THEME } from './components/theme.js'

export default {
  content: {
    relative: true,
    files: ['./App.js', './{components,navigation,screens}/**/*.js', './dev/{fakes,panel}/*.js'],
  },
  presets: [nativewindPreset],
  theme: TAILWIND_THEME,
}
