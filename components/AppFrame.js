import { StatusBar } from 'expo-status-bar'

import { LanguageProvider } from '../state/language.js'
import { useNightMode } from '../state/nightMode.js'
import { useSettings } from '../state/settings.js'
import ErrorBoundary from './ErrorBoundary.js'
import RecoveryScreen from './RecoveryScreen.js'
import StorageStatus from './StorageStatus.js'
import ThemeProvider from './ThemeProvider.js'
import { ToastProvider } from './Toast.js'

/** Applies the user's language and theme, and hosts what is drawn over every screen. */
export default function AppFrame({ children }) {
  const { settings } = useSettings()
  const { isNight } = useNightMode()
  return (
    <LanguageProvider chosenLanguage={settings.language}>
      <ThemeProvider isNight={isNight}>
        <StatusBar style="light" hidden={isNight} />
        <StorageStatus>
          <ToastProvider>
            <ErrorBoundary renderFallback={(retry) => <RecoveryScreen onRetry={retry} />}>
              {children}
            </ErrorBoundary>
          </ToastProvider>
        </StorageStatus>
      </ThemeProvider>
    </LanguageProvider>
  )
}
