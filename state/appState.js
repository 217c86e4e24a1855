import { NavigationContext } from '@react-navigation/native'
import { use, useCallback, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background')
}

/** Whether the app is in the foreground and, inside a screen, that screen has the focus. */
export function useIsVisible() {
  const navigation = use(NavigationContext)
  const subscribeToFocus = useCallback(
    (listener) => {
      const removers = ['focus', 'blur'].map((type) => navigation?.addListener(type, listener))
      return () => removers.forEach((removeListener) => removeListener?.())
    },
    [navigation]
  )
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true)
  return useIsForeground() && isFocused
}
