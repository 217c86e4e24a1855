import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import ValueStrip from '../../components/ValueStrip.js'
import { getGroundPosition } from '../../domain/orbit/groundTrack.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useCoordinateFormatter, useLocation } from '../../state/location.js'
import { SECOND_MS } from '../../utils/time.js'
import IssMap from './IssMap.js'
import IssMapLegend from './IssMapLegend.js'

/** The part of the screen that updates every second. */
export default function IssPosition({ orbit }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const formatCoordinates = useCoordinateFormatter()
  const { location } = useLocation()
  const timeMs = useNow(SECOND_MS)
  const position = getGroundPosition(orbit, timeMs)
  if (position === null)
    return <StateMessage icon="planet-outline" title={t('iss:unavailable.title')} />

  return (
    <>
      <View>
        <IssMap orbit={orbit} position={position} timeMs={timeMs} location={location} />
        {/* The station never flies over this corner of the map. */}
        <View className="absolute bottom-1 left-0 rounded-chip bg-background px-2.5 py-0.5">
          <Text variant="caption" isNumeric maxFontSizeMultiplier={1.3} className="font-semibold">
            {formatCoordinates(position, 2)}
          </Text>
        </View>
      </View>
      <IssMapLegend hasLocation={location !== null} />
      <ValueStrip
        items={[
          { label: t('iss:altitude'), value: `${formatNumber(position.altitudeKm)} km` },
          { label: t('iss:speed'), value: `${formatNumber(position.speedKmPerSecond, 2)} km/s` },
          {
            label: t('iss:period'),
            value: t('common:duration.minutes', { minutes: formatNumber(orbit.periodMinutes) }),
          },
        ]}
      />
    </>
  )
}
