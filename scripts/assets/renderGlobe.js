import sharp from 'sharp'

import { toRadians } from '../../utils/angles.js'

const AMBIENT_LIGHT = 0.04

/**
 * Renders an equirectangular map as a lit sphere on a transparent square and returns a sharp image.
 * `latitude` and `longitude` are at the centre of the disc; `light` is `[right, up, towards viewer]`.
 */
export async function renderGlobe(mapPath, { size, latitude = 0, longitude = 0, light }) {
  const mapWidth = size * 4
  const mapHeight = size * 2
  const map = await sharp(mapPath).resize(mapWidth, mapHeight).removeAlpha().raw().toBuffer()
  const pixels = Buffer.alloc(size * size * 4)
  const [sinTilt, cosTilt] = [Math.sin(toRadians(latitude)), Math.cos(toRadians(latitude))]
  const radius = size / 2

  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const x = (column + 0.5 - radius) / radius
      const y = (radius - row - 0.5) / radius
      const distance = Math.hypot(x, y)
      if (distance >= 1) continue
      const z = Math.sqrt(1 - distance ** 2)
      const pointLatitude = Math.asin(y * cosTilt + z * sinTilt)
      const pointLongitude = Math.atan2(x, z * cosTilt - y * sinTilt) + toRadians(longitude)
      const mapColumn = Math.floor(((pointLongitude / (2 * Math.PI) + 1.5) % 1) * mapWidth)
      const mapRow = Math.min(mapHeight - 1, Math.floor((0.5 - pointLatitude / Math.PI) * mapHeight))
      const incidence = (x * light[0] + y * light[1] + z * light[2]) / Math.hypot(...light)
      const brightness = Math.min(1, AMBIENT_LIGHT + Math.max(0, incidence) ** 0.7)
      const offset = (row * size + column) * 4
      for (let channel = 0; channel < 3; channel++) {
        pixels[offset + channel] = map[(mapRow * mapWidth + mapColumn) * 3 + channel] * brightness
      }
      pixels[offset + 3] = 255 * Math.min(1, (1 - distance) * radius)
    }
  }
  return sharp(pixels, { raw: { width: size, height: size, channels: 4 } })
}
