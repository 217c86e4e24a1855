// Usage: node scripts/assets/build-covers.js <root>
// <root> holds the unpacked Debian packages that assets/covers/LICENSE.md names.
import path from 'node:path'
import sharp from 'sharp'

import { renderGlobe } from './renderGlobe.js'

const COVER_SIZE = 800
const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../assets')

const sourceRoot = process.argv[2]
const getNebulaPath = (name) => path.join(sourceRoot, 'usr/share/stellarium/nebulae/default', name)
const getPhotoPath = (name) =>
  path.join(sourceRoot, 'usr/lib/python3/dist-packages/skimage/data', name)
const getMapPath = (name) =>
  path.join(
    sourceRoot,
    'usr/lib/x86_64-linux-gnu/qt5/examples/qt3d/planets-qml/images/solarsystemscope',
    name
  )

function createCanvas(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'black' } })
}

// The nebula images fade to black, so a margin is cropped from each side.
async function cropCentre(source, fraction) {
  const { width } = await sharp(source).metadata()
  const side = Math.round(width * fraction)
  const margin = Math.round((width - side) / 2)
  return sharp(source).extract({ left: margin, top: margin, width: side, height: side })
}

async function createGlobeLayer(mapName, { left, top, ...options }) {
  const globe = await renderGlobe(getMapPath(mapName), { light: [-0.6, 0.35, 0.7], ...options })
  return { input: await globe.png().toBuffer(), left, top }
}

function composeLayers(width, height, layers) {
  return createCanvas(width, height).composite(layers).png().toBuffer()
}

const rhoOphiuchi = await composeLayers(1024, 1024, [
  { input: getNebulaPath('rho-a01.png'), left: 0, top: 0 },
  { input: getNebulaPath('rho-a11.png'), left: 512, top: 0 },
  { input: getNebulaPath('rho-a00.png'), left: 0, top: 512 },
  { input: getNebulaPath('rho-a10.png'), left: 512, top: 512 },
])
const mars = await composeLayers(COVER_SIZE, COVER_SIZE, [
  await createGlobeLayer('marsmap2k.jpg', { size: 680, longitude: -70, left: 90, top: 50 }),
])

const covers = {
  astronomy: await cropCentre(getNebulaPath('ic434.png'), 0.56),
  cosmology: sharp(getPhotoPath('hubble_deep_field.jpg')),
  'black-holes': await cropCentre(getNebulaPath('n5128.png'), 0.65),
  galaxies: await cropCentre(getNebulaPath('m31.png'), 0.72),
  exoplanets: await cropCentre(getNebulaPath('n3293.png'), 0.75),
  nebulae: await cropCentre(getNebulaPath('n7293.png'), 0.72),
  'space-exploration': sharp(mars),
  astrobiology: await cropCentre(rhoOphiuchi, 0.6),
  'observation-techniques': await cropCentre(getNebulaPath('pleiades.png'), 0.7),
  'space-technology': sharp(getPhotoPath('rocket.jpg')),
}
for (const [category, image] of Object.entries(covers)) {
  await image
    .resize(COVER_SIZE, COVER_SIZE)
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(path.join(ASSETS_DIRECTORY, `covers/${category}.jpg`))
}

const EARTH_SIZE = 1300
const earth = await createGlobeLayer('earthmap2k.jpg', {
  size: EARTH_SIZE,
  latitude: 88,
  longitude: 12,
  light: [0.25, -0.6, 0.75],
  left: 70,
  top: 0,
})
await sharp(await composeLayers(EARTH_SIZE + 70, EARTH_SIZE + 100, [earth]))
  .extract({ left: 0, top: 800, width: 1000, height: 560 })
  .jpeg({ quality: 82, mozjpeg: true })
  .toFile(path.join(ASSETS_DIRECTORY, 'covers/home.jpg'))
