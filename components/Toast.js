import { createContext, use, useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import FadeIn from './FadeIn.js'
import Notice from './Notice.js'

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 8000
const TAB_BAR_CLEARANCE = 76

const ToastContext = createContext(null)

/** Returns `showToast({ message, icon?, tone?, action?: { label, onPress } })`. */
export function useToast() {
  return use(ToastContext)
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    )
    return () => clearTimeout(timer)
  }, [toast])

  function runAction() {
    setToast(null)
    toast.action.onPress()
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          className="absolute w-full max-w-[480px] self-center px-4"
          style={{ bottom: bottom + TAB_BAR_CLEARANCE }}
        >
          <FadeIn key={toast.message}>
            <View className="rounded-button bg-panel">
              <Notice
                icon={toast.icon ?? 'checkmark-circle'}
                tone={toast.tone ?? 'accentText'}
                message={toast.message}
                action={toast.action && { label: toast.action.label, onPress: runAction }}
              />
            </View>
          </FadeIn>
        </View>
      )}
    </ToastContext>
  )
}
