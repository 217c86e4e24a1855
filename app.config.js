import { DAY_COLORS } from './components/theme.js'
import { PERMISSION_TEXTS } from './localization/permissionTexts.js'

const APPLICATION_ID = 'com.spaceguidequiz.app'
const BUILD_NUMBER = 1

// The reasons that React Native, AsyncStorage and the Expo modules declare in their own manifests.
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
}

function assertReleaseServerUrl(url = '') {
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL set to the feed server's https:// address; received "${url}"`
    )
  }
}

const ios = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: String(BUILD_NUMBER),
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: { NSLocationDefaultAccuracyReduced: true },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
      NSPrivacyAccessedAPIType: type,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
}

const android = {
  package: APPLICATION_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  // An inexact alarm can be later than the ISS pass that it announces.
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  adaptiveIcon: {
    foregroundImage: './assets/app/adaptive-foreground.png',
    backgroundImage: './assets/app/adaptive-background.png',
    monochromeImage: './assets/app/adaptive-monochrome.png',
  },
  // The Expo template and libraries ask for these, and the app needs none of them.
  blockedPermissions: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
}

const plugins = [
  './plugins/withLocalNotificationsOnly.cjs',
  ['expo-notifications', { icon: './assets/app/notification.png', color: DAY_COLORS.accent }],
  [
    'expo-splash-screen',
    { image: './assets/app/splash.png', imageWidth: 180, backgroundColor: DAY_COLORS.background },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
      motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
]

export default function createConfig() {
  // Expo sets NODE_ENV to "production" whenever it bundles for a release.
  if (process.env.NODE_ENV === 'production') assertReleaseServerUrl(process.env.EXPO_PUBLIC_API_URL)
  return {
    name: 'Space Guide',
    slug: 'space-guide-quiz',
    scheme: 'spaceguide',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: DAY_COLORS.background,
    icon: './assets/app/icon.png',
    locales: Object.fromEntries(
      Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [language, { ios: texts }])
    ),
    ios,
    android,
    plugins,
  }
}
