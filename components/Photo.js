import { Image } from 'expo-image'
import { Platform, StyleSheet, View } from 'react-native'
import Svg, { FeColorMatrix, Filter, Image as SvgImage } from 'react-native-svg'

import { LUMINANCE_WEIGHTS, NIGHT_TINT } from './theme.js'
import { useTheme } from './ThemeProvider.js'
import { useSvgId } from './useSvgId.js'

const SRGB_GAMMA = 2.2

// iOS applies the matrix in linear light, where the same red needs far less green and blue.
const MATRIX_TINT =
  Platform.OS === 'ios' ? NIGHT_TINT.map((tint) => tint ** SRGB_GAMMA) : NIGHT_TINT

const NIGHT_MATRIX = [
  ...MATRIX_TINT.flatMap((tint) => [...LUMINANCE_WEIGHTS.map((weight) => weight * tint), 0, 0]),
  ...[0, 0, 0, 1, 0],
].join(' ')

const ASPECT_RATIO_RULES = { cover: 'xMidYMid slice', contain: 'xMidYMid meet', fill: 'none' }

// iOS has no style filter that tints, so night mode draws the image through SVG.
function NightImage({ source, fit, onLoad }) {
  const filterId = useSvgId()
  return (
    <Svg width="100%" height="100%">
      <Filter id={filterId} colorInterpolationFilters="sRGB">
        <FeColorMatrix type="matrix" values={NIGHT_MATRIX} />
      </Filter>
      <SvgImage
        href={source}
        width="100%"
        height="100%"
        preserveAspectRatio={ASPECT_RATIO_RULES[fit]}
        filter={`url(#${filterId})`}
        onLoad={onLoad}
      />
    </Svg>
  )
}

/** An image that fills its parent, red in night mode. It is decorative unless it has a `label`. */
export default function Photo({
  source,
  fit = 'cover',
  label,
  isFullResolution = false,
  onLoad,
  onError,
}) {
  const { isNight } = useTheme()
  const accessibility = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true }
  return (
    <View className="pointer-events-none absolute inset-0" {...accessibility}>
      {isNight ? (
        <NightImage source={source} fit={fit} onLoad={onLoad} />
      ) : (
        <Image
          source={source}
          contentFit={fit}
          allowDownscaling={!isFullResolution}
          alt=""
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onError={onError}
        />
      )}
    </View>
  )
}
