import { Baumans_400Regular } from '@expo-google-fonts/baumans'
import Ionicons from '@expo/vector-icons/Ionicons.js'
import { loadAsync as loadFonts } from 'expo-font'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { openRecordStore } from '../services/recordStore.js'
import { LanguageProvider } from '../state/language.js'
import { useServices } from '../state/services.js'
import { StoreProvider } from '../state/storage.js'
import ErrorBoundary from './ErrorBoundary.js'
import RecoveryScreen from './RecoveryScreen.js'
import { DISPLAY_FONT } from './theme.js'
import ThemeProvider from './ThemeProvider.js'

preventAutoHideAsync()

// The settings may be what failed, so this uses the device's language and the day theme.
function renderRecoveryScreen(onRetry) {
  return (
    <LanguageProvider>
      <ThemeProvider isNight={false}>
        <RecoveryScreen onRetry={onRetry} />
      </ThemeProvider>
    </LanguageProvider>
  )
}

/** Keeps the splash screen up until the saved state and the fonts are loaded. */
export default function Startup({ children }) {
  const { storage } = useServices()
  const [result, setResult] = useState(null)

  useEffect(() => {
    if (result) {
      hideSplashScreen()
      return
    }
    // The app is usable without its fonts, so only the store decides between success and failure.
    Promise.allSettled([
      openRecordStore(storage),
      loadFonts({ [DISPLAY_FONT]: Baumans_400Regular, ...Ionicons.font }),
    ]).then(([storeResult]) => setResult(storeResult))
  }, [storage, result])

  if (!result) return null
  if (result.status === 'rejected') return renderRecoveryScreen(() => setResult(null))
  return (
    <StoreProvider store={result.value}>
      <ErrorBoundary renderFallback={renderRecoveryScreen}>{children}</ErrorBoundary>
    </StoreProvider>
  )
}
