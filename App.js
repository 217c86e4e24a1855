import './global.css'

import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import AppFrame from './components/AppFrame.js'
import Startup from './components/Startup.js'
import RootNavigator from './navigation/RootNavigator.js'
import { AlertsProvider } from './state/alerts.js'
import { ArticlesProvider } from './state/articles.js'
import { ClockProvider } from './state/clock.js'
import { DailyImageProvider } from './state/dailyImage.js'
import { EntitlementProvider } from './state/entitlement.js'
import { FeedsProvider } from './state/feeds.js'
import { DeviceLocationUpdater } from './state/location.js'
import { NetworkProvider } from './state/network.js'
import { PlansProvider } from './state/plans.js'
import { ProgressProvider } from './state/progress.js'
import { ServicesProvider } from './state/services.js'
import { SettingsProvider } from './state/settings.js'

// Outermost first. Each may use the ones before it.
const PROVIDERS = [
  GestureHandlerRootView,
  ClockProvider,
  Startup,
  SettingsProvider,
  AppFrame,
  DeviceLocationUpdater,
  EntitlementProvider,
  ArticlesProvider,
  ProgressProvider,
  NetworkProvider,
  FeedsProvider,
  DailyImageProvider,
  PlansProvider,
  AlertsProvider,
]

export default function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {PROVIDERS.reduceRight(
          (children, Provider) => (
            <Provider>{children}</Provider>
          ),
          <RootNavigator />
        )}
      </SafeAreaProvider>
    </ServicesProvider>
  )
}
