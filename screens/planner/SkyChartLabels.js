import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'

import { useTheme } from '../../components/ThemeProvider.js'
import { LABEL_HEIGHT, layOutLabels } from '../../domain/sky/chartLabels.js'
import { CHART_RADIUS } from '../../domain/sky/skyChart.js'
import { useLocale } from '../../state/language.js'
import { TARGET_STYLES } from './targetStyles.js'
import { useTargetName } from './useTargetName.js'

const COMPASS_DIRECTIONS = { n: [0, -1], e: [-1, 0], s: [0, 1], w: [1, 0] }
const COMPASS_MARGIN = 10
// Wider than any label, so that no estimate of the width can truncate one.
const LABEL_BOX_WIDTH = 200
const LABEL_STYLE = {
  position: 'absolute',
  width: LABEL_BOX_WIDTH,
  fontSize: 11,
  lineHeight: LABEL_HEIGHT,
  textAlign: 'center',
}

/** The names on the chart. `toScreen` converts chart units to points. Zooming reveals more. */
export default function SkyChartLabels({ sky, size, scale, toScreen }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const { colors, isNight } = useTheme()
  const getTargetName = useTargetName()
  const createCandidate = (point, text, tone, offsets, fontWeight = '400') => ({
    ...toScreen(point),
    text,
    tone,
    offsets,
    fontWeight,
  })

  const compassDistance = CHART_RADIUS * (1 + COMPASS_MARGIN / (size.radius * scale))
  const faintestStarMagnitude = scale < 1.5 ? 0.5 : Infinity
  const lowestRank = Math.min(3, Math.round(scale))
  const candidates = [
    ...Object.entries(COMPASS_DIRECTIONS).map(([name, [x, y]]) => {
      const point = { x: x * compassDistance, y: y * compassDistance }
      return createCandidate(point, t(`common:compassLetters.${name}`), 'accentText', [0], '700')
    }),
    ...['sun', 'moon']
      .filter((body) => sky[body])
      .map((body) =>
        createCandidate(sky[body], t(`common:bodies.${body}`), 'primary', [18, -18, 33, -33], '600')
      ),
    ...sky.targets.map(({ object, ...point }) => {
      // The night equivalents of the target colours are too dim for text.
      const tone = isNight ? 'primary' : TARGET_STYLES[object.type].tone
      return createCandidate(point, getTargetName(object.id), tone, [16, -16, 31, -31], '600')
    }),
    ...sky.namedStars
      .filter(
        ({ object }) => object.magnitude <= faintestStarMagnitude || object.name === 'Polaris'
      )
      .map(({ object, ...point }) =>
        createCandidate(point, t(`sky:stars.${object.name}`, object.name), 'secondary', [11, -11])
      ),
    ...sky.constellations
      .filter(({ object }) => object.rank <= lowestRank)
      .map(({ object, ...point }) =>
        createCandidate(point, object.names[language], 'muted', [0, 16, -16])
      ),
  ]

  const markerPoints = [sky.sun, sky.moon, ...sky.targets].filter(Boolean).map(toScreen)

  return layOutLabels(candidates, markerPoints, size).map(({ text, tone, fontWeight, x, y }) => (
    <Text
      key={text}
      allowFontScaling={false}
      style={{
        ...LABEL_STYLE,
        color: colors[tone],
        fontWeight,
        transform: [{ translateX: x - LABEL_BOX_WIDTH / 2 }, { translateY: y - LABEL_HEIGHT / 2 }],
      }}
    >
      {text}
    </Text>
  ))
}
