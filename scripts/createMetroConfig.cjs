const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')
const { execFileSync } = require('node:child_process')
const path = require('node:path')

const REPOSITORY_ROOT = path.join(__dirname, '..')

/** Shared by the production and dev entries. Every bundle starts from freshly built content. */
module.exports = function createMetroConfig(projectRoot) {
  execFileSync(process.execPath, [path.join(__dirname, 'build-content.js')], { stdio: 'inherit' })

  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [REPOSITORY_ROOT]
  // A module is evaluated at its first use, which keeps start-up short.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}
