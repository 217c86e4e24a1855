// Draws the app's mark in every format that app.config.js lists: a moon's orbit around a planet
// forms a question mark, with a star as its dot.
// Usage: node scripts/assets/app-icons.js
import path from 'node:path'
import sharp from 'sharp'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/app')
const CANVAS_SIZE = 1024
const PLANET_CENTER_Y = -140
const PLANET_RADIUS = 142
const ORBIT_PATH = 'M -227 -201 A 235 235 0 1 1 99 73 C 34 103 0 122 0 186'
const MOON = { x: -231, y: -97, radius: 38 }
const STAR = { x: 0, y: 324, radius: 92 }
const BACKGROUND_STARS = [
  [150, 168, 6],
  [860, 190, 4],
  [96, 404, 4],
  [905, 650, 5],
  [806, 880, 7],
  [318, 905, 4],
]

const COLOR_PAINTS = { planet: 'url(#planet)', orbit: '#fafafa', star: '#fbbf24', band: '#022c22' }
// Android tints themed and notification icons from their alpha channel alone.
const SILHOUETTE_PAINTS = { planet: '#fff', orbit: '#fff', star: '#fff', band: 'none' }

function drawStar({ x, y, radius }) {
  const waist = radius * 0.16
  return `M ${x} ${y - radius} Q ${x + waist} ${y - waist} ${x + radius} ${y}
    Q ${x + waist} ${y + waist} ${x} ${y + radius} Q ${x - waist} ${y + waist} ${x - radius} ${y}
    Q ${x - waist} ${y - waist} ${x} ${y - radius} Z`
}

function drawMark(paints, scale) {
  return `
    <radialGradient id="planet" cx="0.3" cy="0.24" r="0.9">
      <stop offset="0" stop-color="#a7f3d0"/>
      <stop offset="0.4" stop-color="#10b981"/>
      <stop offset="1" stop-color="#065f46"/>
    </radialGradient>
    <clipPath id="disc"><circle r="${PLANET_RADIUS}"/></clipPath>
    <g transform="translate(512 512) scale(${scale})" fill="none" stroke-linecap="round">
      <g transform="translate(0 ${PLANET_CENTER_Y}) rotate(-20)" clip-path="url(#disc)">
        <circle r="${PLANET_RADIUS}" fill="${paints.planet}"/>
        <g stroke="${paints.band}" opacity="0.22">
          <path d="M -160 -84 Q 0 -40 160 -84" stroke-width="16"/>
          <path d="M -160 -22 Q 0 28 160 -22" stroke-width="36"/>
          <path d="M -160 48 Q 0 98 160 48" stroke-width="18"/>
        </g>
      </g>
      <path d="${ORBIT_PATH}" stroke="${paints.orbit}" stroke-width="58"/>
      <circle cx="${MOON.x}" cy="${MOON.y}" r="${MOON.radius}" fill="${paints.orbit}"/>
      <path d="${drawStar(STAR)}" fill="${paints.star}"/>
    </g>`
}

function drawBackground() {
  const stars = BACKGROUND_STARS.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`)
  return `
    <radialGradient id="sky" cx="0.5" cy="0.36" r="0.75">
      <stop offset="0" stop-color="#06352a"/>
      <stop offset="1" stop-color="#000"/>
    </radialGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#sky)"/>
    <g fill="#fafafa" opacity="0.6">${stars.join('')}</g>`
}

// Launchers show only a circle of 61% of an adaptive icon's width.
const ADAPTIVE_SCALE = 0.62

const IMAGES = [
  // The App Store rejects an icon with an alpha channel.
  { fileName: 'icon.png', body: drawBackground() + drawMark(COLOR_PAINTS, 0.94), isOpaque: true },
  { fileName: 'adaptive-background.png', body: drawBackground(), isOpaque: true },
  { fileName: 'adaptive-foreground.png', body: drawMark(COLOR_PAINTS, ADAPTIVE_SCALE) },
  { fileName: 'adaptive-monochrome.png', body: drawMark(SILHOUETTE_PAINTS, ADAPTIVE_SCALE) },
  { fileName: 'notification.png', body: drawMark(SILHOUETTE_PAINTS, 1.2), size: 96 },
  { fileName: 'splash.png', body: drawMark(COLOR_PAINTS, 1) },
]

for (const { fileName, body, size = CANVAS_SIZE, isOpaque = false } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${body}</svg>`
  const image = sharp(Buffer.from(svg)).resize(size)
  if (isOpaque) image.removeAlpha()
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName))
}
