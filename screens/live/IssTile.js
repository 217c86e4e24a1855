import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { getGroundPosition } from '../../domain/orbit/groundTrack.js'
import { useClock, useNow } from '../../state/clock.js'
import { useIssOrbit, useIssPasses } from '../../state/iss.js'
import { useCoordinateFormatter, useLocation } from '../../state/location.js'
import { SECOND_MS } from '../../utils/time.js'
import IssMapThumbnail from './IssMapThumbnail.js'
import { useIssPassText } from './issPassText.js'
import LiveTile from './LiveTile.js'

const POSITION_INTERVAL_MS = 10 * SECOND_MS
const MAP_MIN_WINDOW_WIDTH = 375

export default function IssTile() {
  const { t } = useTranslation()
  const { feed, orbit } = useIssOrbit()
  const { location } = useLocation()
  const { timeZone: deviceTimeZone } = useClock()
  const [pass] = useIssPasses()
  const { formatPassDay, formatPassTime, formatPassFigures } = useIssPassText(
    location?.timeZone ?? deviceTimeZone
  )
  const formatCoordinates = useCoordinateFormatter()
  const timeMs = useNow(POSITION_INTERVAL_MS)
  const position = orbit && getGroundPosition(orbit, timeMs)
  const { width, fontScale } = useWindowDimensions()

  function getSummary() {
    if (pass) {
      return {
        value: `${formatPassDay(pass)} · ${formatPassTime(pass)}`,
        detail: t('iss:tile.nextPass', { figures: formatPassFigures(pass) }),
      }
    }
    if (!position) return { detail: feed.data && t('iss:unavailable.title') }
    return {
      value: formatCoordinates(position, 0),
      detail: location ? t('iss:noPass.title') : t('iss:tile.noLocation'),
    }
  }

  return (
    <View className="flex-row">
      <LiveTile
        feed={feed}
        routeName="Iss"
        icon="earth-outline"
        illustration={
          width / fontScale >= MAP_MIN_WINDOW_WIDTH && <IssMapThumbnail position={position} />
        }
        label={t('iss:title')}
        {...getSummary()}
      />
    </View>
  )
}
