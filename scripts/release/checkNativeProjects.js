import configPlugins from 'expo/config-plugins.js'
import assert from 'node:assert/strict'
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { LANGUAGES } from '../../domain/learn/taxonomy.js'
import { REPOSITORY_ROOT, runTool } from './runTool.js'

const { Manifest } = configPlugins.AndroidConfig

const PREBUILD_INPUTS = [
  'app.config.js',
  'assets/app',
  'components/theme.js',
  'localization/permissionTexts.js',
  'modules',
  'package.json',
  'plugins',
]

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
]

const TRANSLATED_IOS_PERMISSIONS = [
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
]
// expo-dev-launcher adds this one, and a build phase removes it from release builds.
const DEBUG_IOS_PERMISSION = 'NSLocalNetworkUsageDescription'

function runAutolinking(command, platform) {
  return JSON.parse(
    runTool('expo-modules-autolinking', [command, '--platform', platform, '--json'])
  )
}

function checkAutolinking() {
  for (const platform of ['apple', 'android']) {
    const { modules } = runAutolinking('resolve', platform)
    const billingModule = modules.find(({ packageName }) => packageName === 'store-billing')
    assert.match(JSON.stringify(billingModule ?? null), /StoreBillingModule/, `${platform} billing`)
  }
  console.log('Autolinking: StoreBillingModule is linked on iOS and Android')
}

function listLibraryManifestPaths() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects = [] }) => projects
  )
  const reactNativeProjects = Object.values(
    runAutolinking('react-native-config', 'android').dependencies
  ).map(({ platforms }) => platforms.android)
  return [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
}

// Gradle merges these manifests. It also merges those of Maven dependencies, which are not here.
async function listAndroidPermissions(appManifest) {
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map(Manifest.readAndroidManifestAsync)
  )
  const entries = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? []
  )
  const names = new Set(entries.map(({ $ }) => $['android:name']))
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name'])
  return [...names].sort()
}

async function checkAndroidProject(directory) {
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(directory, 'app/src/main/AndroidManifest.xml')
  )
  const permissions = await listAndroidPermissions(manifest)
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS)
  assert.equal(Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false')
  for (const flagName of [
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
  ]) {
    assert.equal(Manifest.getMainApplicationMetaDataValue(manifest, flagName), 'false', flagName)
  }
  console.log(`Android permissions: ${permissions.join(', ')}`)
}

function checkIosProject(directory) {
  const readText = (fileName) => readFileSync(path.join(directory, fileName), 'utf8')
  const listPermissions = (fileName) =>
    (readText(fileName).match(/NS\w+UsageDescription/g) ?? [])
      .filter((key) => key !== DEBUG_IOS_PERMISSION)
      .sort()

  assert.deepEqual(listPermissions('Info.plist'), TRANSLATED_IOS_PERMISSIONS)
  for (const language of LANGUAGES) {
    const fileName = `Supporting/${language}.lproj/InfoPlist.strings`
    assert.deepEqual(listPermissions(fileName), TRANSLATED_IOS_PERMISSIONS)
  }
  assert.doesNotMatch(readText('SpaceGuide.entitlements'), /<key>/)
  assert.match(readText('PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/)
  console.log(`iOS permission texts: ${TRANSLATED_IOS_PERMISSIONS.join(', ')}`)
}

/** Generates both native projects in `projectDirectory` and checks their configuration. */
export async function checkNativeProjects(projectDirectory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    })
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules')
  )
  runTool('expo', ['prebuild', '--no-install'], { cwd: projectDirectory })

  checkAutolinking()
  await checkAndroidProject(path.join(projectDirectory, 'android'))
  checkIosProject(path.join(projectDirectory, 'ios/SpaceGuide'))
}
