// Every design token. Tailwind, the navigator, SVG and the 3D scene read their colours from here.

const DAY_INTERFACE_COLORS = {
  background: '#000000',
  panel: '#18181b',
  raised: '#27272a',
  track: '#3f3f46',
  primary: '#fafafa',
  secondary: '#d4d4d8',
  muted: '#a1a1aa',
  accent: '#10b981',
  onAccent: '#022c22',
  accentText: '#34d399',
  warning: '#fbbf24',
  error: '#f87171',
}

const NIGHT_INTERFACE_COLORS = {
  background: '#000000',
  panel: '#160202',
  raised: '#2b0504',
  track: '#4d0a08',
  primary: '#ff4033',
  secondary: '#e6392e',
  muted: '#c9302a',
  accent: '#4d0a08',
  onAccent: '#ff4033',
  accentText: '#ff4033',
  warning: '#ff4033',
  error: '#ff4033',
}

// For charts and drawings. The night theme derives a red of the same luminance from each.
const ILLUSTRATION_COLORS = {
  white: '#ffffff',
  sky: '#7dd3fc',
  blue: '#3b82f6',
  navy: '#1e3a8a',
  midnight: '#0b1226',
  violet: '#a78bfa',
  rose: '#fb7185',
  orange: '#f97316',
  gold: '#fde68a',
  mint: '#6ee7b7',
}

/** Rec. 709 weights of red, green and blue. */
export const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722]

/** The red, green and blue (0 to 1) that white becomes in night mode. */
export const NIGHT_TINT = [1, 0.14, 0.11]

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16))
}

function convertToNightColor(hexColor) {
  const luminance = parseChannels(hexColor).reduce(
    (sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index],
    0
  )
  const pairs = NIGHT_TINT.map((tint) =>
    Math.round(tint * luminance)
      .toString(16)
      .padStart(2, '0')
  )
  return `#${pairs.join('')}`
}

/** `withOpacity('#ffffff', 0.5)` is `rgba(255, 255, 255, 0.5)`. */
export function withOpacity(hexColor, opacity) {
  return `rgba(${parseChannels(hexColor).join(', ')}, ${opacity})`
}

export const DAY_COLORS = { ...DAY_INTERFACE_COLORS, ...ILLUSTRATION_COLORS }

export const NIGHT_COLORS = {
  ...NIGHT_INTERFACE_COLORS,
  ...Object.fromEntries(
    Object.entries(ILLUSTRATION_COLORS).map(([name, color]) => [name, convertToNightColor(color)])
  ),
}

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
}

export function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      `--color-${toKebabCase(name)}`,
      parseChannels(color).join(' '),
    ])
  )
}

export const DISPLAY_FONT = 'Baumans_400Regular'
export const SCREEN_MARGIN = 16
export const CARD_GAP = 12
export const MAX_CONTENT_WIDTH = 720
export const RAIL_MIN_WINDOW_WIDTH = 768
export const PRESS_SPRING = { damping: 24, stiffness: 420, mass: 0.5 }

export const TAILWIND_THEME = {
  colors: {
    transparent: 'transparent',
    divider: 'rgb(var(--color-primary) / 0.11)',
    ...Object.fromEntries(
      Object.keys(DAY_COLORS)
        .map(toKebabCase)
        .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
    ),
  },
  fontSize: {
    hero: ['44px', '50px'],
    display: ['32px', '40px'],
    value: ['24px', '30px'],
    title: ['20px', '26px'],
    heading: ['17px', '22px'],
    article: ['17px', '27px'],
    body: ['15px', '21px'],
    caption: ['13px', '18px'],
    label: ['11px', '15px'],
  },
  extend: {
    borderRadius: { sheet: '20px', card: '16px', button: '12px', chip: '10px' },
    fontFamily: { display: DISPLAY_FONT },
    maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
  },
}
