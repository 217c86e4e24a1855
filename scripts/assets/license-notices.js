// Collects the licence texts that the Credits screen shows. Run it after changing a dependency.
// SOURCE_DIRECTORY holds the unpacked npm packages of ASSET_PACKAGES, one directory each.
// Usage: node scripts/assets/license-notices.js SOURCE_DIRECTORY
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..')
const MODULES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules')
const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'assets/licenses/notices.json')
const ASSET_PACKAGES = ['d3-celestial', 'fontsource-baumans', 'ionicons']

const [sourceDirectory] = process.argv.slice(2)
if (!sourceDirectory) throw new Error('SOURCE_DIRECTORY is required')

const readManifest = (directory) => JSON.parse(readFileSync(path.join(directory, 'package.json')))

// Licence files are wrapped for a terminal; a phone wraps each paragraph itself.
function unwrapParagraphs(text) {
  const paragraphs = text.trim().split(/\n\s*\n/)
  return paragraphs
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim())
    .join('\n\n')
}

function readLicenseFile(directory) {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e/i.test(name))
  return fileName && unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8'))
}

// Some packages ship no licence file and state their licence only in the manifest.
function describeManifestLicense({ license, author, homepage, repository }) {
  const holder = (author?.name ?? author)?.replace(/\s*[<(].*/, '')
  const lines = [license, holder && `© ${holder}`, homepage ?? repository?.url ?? repository]
  return lines.filter(Boolean).join('\n\n')
}

const texts = []

function addText(text) {
  if (!texts.includes(text)) texts.push(text)
  return texts.indexOf(text)
}

const assetTextIndexes = Object.fromEntries(
  ASSET_PACKAGES.map((name) => [name, addText(readLicenseFile(path.join(sourceDirectory, name)))])
)
const libraries = Object.keys(readManifest(REPOSITORY_ROOT).dependencies).map((name) => {
  const directory = path.join(MODULES_DIRECTORY, name)
  const manifest = readManifest(directory)
  const text = readLicenseFile(directory) ?? describeManifestLicense(manifest)
  return { name, license: manifest.license ?? null, textIndex: addText(text) }
})

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ assetTextIndexes, libraries, texts }, null, 2)}\n`)
