const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
]

function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults)
    for (const flagName of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, 'false')
    }
    return manifestConfig
  })
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment']
    return entitlementsConfig
  })
}

/**
 * Turns off the remote push support that expo-notifications adds on both platforms.
 * Mods run in reverse order, so list this plugin before expo-notifications.
 */
module.exports = (config) => withoutPushEntitlement(withoutFirebaseAutoInit(config))
