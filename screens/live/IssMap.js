import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'

import { useTheme } from '../../components/ThemeProvider.js'
import { getFootprintRadius, getGroundTrack } from '../../domain/orbit/groundTrack.js'
import { getCirclePolygons } from '../../domain/orbit/mapShapes.js'
import { MINUTE_MS } from '../../utils/time.js'
import IssBaseMap from './IssBaseMap.js'
import { createMapPath, MAP_VIEW_BOX, projectToMap } from './issMapPaths.js'

const TRACK_DURATION_MS = 45 * MINUTE_MS

export default function IssMap({ orbit, position, timeMs, location }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const pastPath = createMapPath(getGroundTrack(orbit, timeMs, timeMs - TRACK_DURATION_MS))
  const futurePath = createMapPath(getGroundTrack(orbit, timeMs, timeMs + TRACK_DURATION_MS))
  const footprintPath = createMapPath(
    getCirclePolygons(position, getFootprintRadius(position.altitudeKm))
  )
  const station = projectToMap(position)

  return (
    <View
      accessible
      role="img"
      aria-label={t('iss:mapLabel')}
      className="-mx-4 aspect-[2/1] overflow-hidden"
    >
      <IssBaseMap />
      <Svg aria-hidden viewBox={MAP_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d={footprintPath}
          fill={colors.accentText}
          fillOpacity={0.18}
          stroke={colors.accentText}
          strokeOpacity={0.6}
          strokeWidth={0.6}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={pastPath + futurePath}
            stroke={colors.background}
            strokeOpacity={0.4}
            strokeWidth={3.4}
          />
          <Path d={pastPath} stroke={colors.secondary} strokeWidth={1.2} strokeDasharray="2 3.5" />
          <Path d={futurePath} stroke={colors.accentText} strokeWidth={1.8} />
        </G>
        <Circle
          {...station}
          r={7}
          fill={colors.background}
          fillOpacity={0.5}
          stroke={colors.accentText}
          strokeWidth={1.6}
        />
        <Circle {...station} r={4} fill={colors.primary} />
        {location && (
          <Circle
            {...projectToMap(location)}
            r={3.2}
            fill={colors.warning}
            stroke={colors.background}
            strokeWidth={1}
          />
        )}
      </Svg>
    </View>
  )
}
