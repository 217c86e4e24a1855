// Derives assets/textures/ and assets/planets/.
// Usage: node scripts/assets/solar-system.js DEBIAN_ROOT STAR_DIRECTORY
// DEBIAN_ROOT holds the unpacked qt3d5-examples and xplanet-images packages. STAR_DIRECTORY is the
// data/ directory of d3-celestial 0.7.35.
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'

import { BODY_IDS } from '../../domain/solar-system/facts.js'
import {
  convertEquatorialToEcliptic,
  getSphericalAngles,
} from '../../domain/solar-system/vectors.js'
import { createUnitVector } from '../../domain/sky/horizon.js'
import { renderGlobe } from './renderGlobe.js'

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../assets')
const FAINTEST_STAR_MAGNITUDE = 7
const THUMBNAIL_SIZE = 132
const CARD_SIZE = { width: 1200, height: 660 }
const RING_CHANNEL_GAINS = [2.1, 1.92, 1.6]
const GLOBE_LIGHT = [-0.6, 0.3, 0.75]

const [debianRoot, starDirectory] = process.argv.slice(2)
if (!starDirectory) throw new Error('DEBIAN_ROOT and STAR_DIRECTORY are required')

const mapDirectory = path.join(
  debianRoot,
  'usr/lib/x86_64-linux-gnu/qt5/examples/qt3d/planets-qml/images/solarsystemscope'
)
const getTexturePath = (fileName) => path.join(ASSETS_DIRECTORY, 'textures', fileName)
const getPicturePath = (fileName) => path.join(ASSETS_DIRECTORY, 'planets', fileName)

// Featureless and small bodies get smaller maps, which saves GPU memory and decoding time.
const MAPS = {
  sun: { source: 'sunmap.jpg', width: 1536 },
  mercury: { source: 'mercurymap.jpg', width: 1536 },
  venus: { source: 'venusmap.jpg', width: 1536 },
  earth: { source: 'earthmap2k.jpg', width: 1536 },
  'earth-clouds': { source: 'earthcloudmapspec.jpg', width: 1536 },
  'earth-lights': { source: path.resolve(debianRoot, 'usr/share/xplanet/images/night.jpg'), width: 1024 },
  moon: { source: 'moonmap2k.jpg', width: 512 },
  mars: { source: 'marsmap2k.jpg', width: 1536 },
  jupiter: { source: 'jupitermap.jpg', width: 1536 },
  saturn: { source: 'saturnmap.jpg', width: 1024 },
  uranus: { source: 'uranusmap.jpg', width: 512 },
  neptune: { source: 'neptunemap.jpg', width: 1024 },
}

async function writeMaps() {
  for (const [name, { source, width }] of Object.entries(MAPS)) {
    await sharp(path.resolve(mapDirectory, source))
      .resize(width, width / 2)
      .jpeg({ quality: 86 })
      .toFile(getTexturePath(`${name}.jpg`))
  }
}

// One radius of the left annulus, from the inner edge of the rings to the outer edge.
async function writeRingStrip() {
  await sharp(path.join(mapDirectory, 'saturnringcolortrans.png'))
    .extract({ left: 382, top: 254, width: 122, height: 4 })
    .resize(256, 4, { fit: 'fill' })
    .recomb(RING_CHANNEL_GAINS.map((gain) => [gain / 3, gain / 3, gain / 3]))
    .png()
    .toFile(getTexturePath('saturn-rings.png'))
}

// Four numbers for each star: ecliptic longitude, ecliptic latitude, magnitude and B−V index.
function writeStars() {
  const { features } = JSON.parse(readFileSync(path.join(starDirectory, 'stars.8.json'), 'utf8'))
  const values = features
    .filter(({ properties }) => properties.mag <= FAINTEST_STAR_MAGNITUDE)
    .flatMap(({ geometry, properties }) => {
      const direction = convertEquatorialToEcliptic(createUnitVector(...geometry.coordinates))
      const { longitude, latitude } = getSphericalAngles(direction)
      return [longitude, latitude, properties.mag, Number(properties.bv)]
    })
    .map((value) => Number(value.toFixed(1)))
  writeFileSync(getTexturePath('stars.json'), `${JSON.stringify(values)}\n`)
}

async function renderBody(bodyId, size, view = {}) {
  const light = bodyId === 'sun' ? [0, 0, 1] : GLOBE_LIGHT
  const options = { size: size * 2, light, ...view }
  const globe = await renderGlobe(getTexturePath(`${bodyId}.jpg`), options)
  return globe.resize(size).png().toBuffer()
}

async function renderSaturn(size) {
  const globe = await renderBody('saturn', Math.round(size / 2))
  const drawRings = (sweepFlag) =>
    [
      [34, 8, 0.95],
      [43, 5, 0.7],
    ].map(
      ([radius, width, opacity]) =>
        `<path d="M-${radius} 0A${radius} ${radius} 0 0 ${sweepFlag} ${radius} 0" transform="scale(1.1 0.4)" fill="none" stroke="tan" stroke-width="${width}" opacity="${opacity}"/>`
    )
  const svg = `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100"><g transform="rotate(-20)">
    ${drawRings(1)}
    <image x="-25" y="-25" width="50" height="50" href="data:image/png;base64,${globe.toString('base64')}"/>
    ${drawRings(0)}</g></svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}

async function writeThumbnails() {
  for (const bodyId of BODY_IDS) {
    const image = await (bodyId === 'saturn'
      ? renderSaturn(THUMBNAIL_SIZE)
      : renderBody(bodyId, THUMBNAIL_SIZE, { latitude: 10 }))
    await sharp(image).png({ palette: true }).toFile(getPicturePath(`${bodyId}.png`))
  }
}

async function writeCard() {
  const jupiter = await sharp(await renderBody('jupiter', 660, { longitude: -25, latitude: -6 }))
    .extract({ left: 0, top: 0, width: 560, height: 570 })
    .toBuffer()
  await sharp(path.join(mapDirectory, 'galaxy_starfield.jpg'))
    .extract({ left: 1400, top: 700, ...CARD_SIZE })
    .composite([
      { input: await renderBody('earth', 104, { longitude: 15, latitude: 20 }), left: 150, top: 190 },
      { input: await renderBody('mars', 150, { longitude: -70 }), left: 390, top: 120 },
      { input: jupiter, left: 640, top: 90 },
    ])
    .jpeg({ quality: 84, mozjpeg: true })
    .toFile(getPicturePath('card.jpg'))
}

await writeMaps()
await writeRingStrip()
writeStars()
await writeThumbnails()
await writeCard()
