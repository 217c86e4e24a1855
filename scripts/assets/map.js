// Writes the world map images in assets/map.
// Usage: node scripts/assets/map.js <the unpacked Debian package xplanet-images 1.3.1-3>
import path from 'node:path'
import sharp from 'sharp'

import { DAY_COLORS } from '../../components/theme.js'

const [WIDTH, HEIGHT] = [1536, 768]
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/map')

const sourceDirectory = process.argv[2]
if (!sourceDirectory) throw new Error('Usage: node scripts/assets/map.js <source directory>')

function loadImage(fileName) {
  return sharp(path.join(sourceDirectory, 'usr/share/xplanet/images', fileName)).resize(WIDTH, HEIGHT)
}

// The source's oceans are almost black, which would hide the night shading, and its ice is white,
// which would dazzle in night mode.
await loadImage('earth.jpg')
  .linear([0.72, 0.64, 0.58], [10, 28, 38])
  .jpeg({ quality: 82, mozjpeg: true })
  .toFile(path.join(OUTPUT_DIRECTORY, 'earth.jpg'))

const lightsAlpha = await loadImage('night.jpg').greyscale().linear(3, -50).toColourspace('b-w').png().toBuffer()
await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: DAY_COLORS.gold } })
  .joinChannel(lightsAlpha)
  .png({ palette: true, colours: 16 })
  .toFile(path.join(OUTPUT_DIRECTORY, 'city-lights.png'))
