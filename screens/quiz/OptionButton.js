import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'

const APPEARANCES = {
  open: { surface: 'border-divider bg-panel', tone: 'primary' },
  other: { surface: 'border-divider bg-panel', tone: 'muted' },
  correct: {
    surface: 'border-accent-text bg-accent-text/10',
    tone: 'primary',
    marker: { name: 'checkmark-circle', tone: 'accentText' },
  },
  wrong: {
    surface: 'border-dashed border-error bg-error/10',
    tone: 'primary',
    marker: { name: 'close-circle-outline', tone: 'error' },
  },
}

/** `status` is a key of `APPEARANCES`. */
export default function OptionButton({ letter, text, status, onPress }) {
  const { t } = useTranslation()
  const { surface, tone, marker } = APPEARANCES[status]
  return (
    <Touchable
      aria-label={marker ? t(`quiz:option.${status}`, { text }) : text}
      disabled={status !== 'open'}
      pressedScale={0.98}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-card border px-3.5 py-2.5 ${surface}`}
    >
      <View className="size-7 items-center justify-center rounded-lg bg-primary/10">
        <Text
          variant="caption"
          tone="secondary"
          className="font-semibold"
          maxFontSizeMultiplier={1.2}
        >
          {letter}
        </Text>
      </View>
      <Text tone={tone} className="flex-1" style={{ fontSize: 16 }}>
        {text}
      </Text>
      {marker && <Icon size={24} {...marker} />}
    </Touchable>
  )
}
