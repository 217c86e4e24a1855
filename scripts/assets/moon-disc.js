// Renders the Moon's near side, north up, from the Solar System Scope equirectangular map.
// Usage: node scripts/assets/moon-disc.js SOURCE_DIRECTORY
import path from 'node:path'
import sharp from 'sharp'

const OUTPUT_PATH = path.join(import.meta.dirname, '../../assets/moon/near-side.jpg')
const OUTPUT_SIZE = 480
const RENDER_SIZE = 2 * OUTPUT_SIZE

const [sourceDirectory] = process.argv.slice(2)
if (!sourceDirectory) throw new Error('SOURCE_DIRECTORY is required')

const { data: mapPixels, info: map } = await sharp(path.join(sourceDirectory, 'moonmap2k.jpg'))
  .resize({ width: 4 * RENDER_SIZE })
  .greyscale()
  .raw()
  .toBuffer({ resolveWithObject: true })

// Orthographic projection. Pixels beyond the limb repeat it, so clipping leaves no dark fringe.
function sampleMap(x, y) {
  const radius = Math.max(1, Math.hypot(x, y))
  const depth = Math.sqrt(Math.max(0, 1 - x * x - y * y))
  const column = (0.5 + Math.atan2(x / radius, depth) / (2 * Math.PI)) * (map.width - 1)
  const row = (0.5 + Math.asin(y / radius) / Math.PI) * (map.height - 1)
  return mapPixels[Math.round(row) * map.width + Math.round(column)]
}

const toUnitRange = (pixelIndex) => (2 * pixelIndex + 1) / RENDER_SIZE - 1
const discPixels = Uint8Array.from({ length: RENDER_SIZE ** 2 }, (_, index) =>
  sampleMap(toUnitRange(index % RENDER_SIZE), toUnitRange(Math.floor(index / RENDER_SIZE)))
)

await sharp(discPixels, { raw: { width: RENDER_SIZE, height: RENDER_SIZE, channels: 1 } })
  .resize(OUTPUT_SIZE)
  .linear(1.3, -15)
  .jpeg({ quality: 80, mozjpeg: true })
  .toFile(OUTPUT_PATH)
