import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import FadeIn from './FadeIn.js'
import IconButton from './IconButton.js'
import Text from './Text.js'
import { CARD_GAP, SCREEN_MARGIN } from './theme.js'
import { ThemeScope } from './ThemeProvider.js'

const MAX_SHEET_WIDTH = 520

/** A modal card at the bottom of the screen, open for as long as it is rendered. */
export default function Sheet({ title, onClose, children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-background/75"
        />
        <KeyboardAvoidingView
          behavior="padding"
          className="pointer-events-box-none flex-1 items-center justify-end"
          style={{ paddingTop: insets.top + SCREEN_MARGIN }}
        >
          <FadeIn style={{ width: '100%', maxWidth: MAX_SHEET_WIDTH, flexShrink: 1 }}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-sheet border border-b-0 border-divider bg-panel"
            >
              <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-2">
                <Text variant="title" role="heading" className="flex-1 py-2">
                  {title}
                </Text>
                <IconButton isPlain icon="close" label={t('common:close')} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  gap: CARD_GAP,
                  paddingHorizontal: SCREEN_MARGIN,
                  paddingBottom: insets.bottom + SCREEN_MARGIN,
                }}
              >
                {children}
              </ScrollView>
            </View>
          </FadeIn>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  )
}
