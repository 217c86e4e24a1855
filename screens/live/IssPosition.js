import { useTranslation } from 'react-i18next'

import StateMessage from '../../components/StateMessage.js'
import ValueStrip from '../../components/ValueStrip.js'
import { getGroundPosition } from '../../domain/orbit/groundTrack.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useAngleFormatter, useLocation } from '../../state/location.js'
import { SECOND_MS } from '../../utils/time.js'
import IssMap from './IssMap.js'
import IssMapLegend from './IssMapLegend.js'

/** The part of the screen that updates every second. */
export default function IssPosition({ orbit }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const formatAngle = useAngleFormatter()
  const { location } = useLocation()
  const timeMs = useNow(SECOND_MS)
  const position = getGroundPosition(orbit, timeMs)
  if (position === null)
    return <StateMessage icon="planet-outline" title={t('iss:unavailable.title')} />

  return (
    <>
      <IssMap orbit={orbit} position={position} timeMs={timeMs} location={location} />
      <IssMapLegend hasLocation={location !== null} />
      <ValueStrip
        items={[
          { label: t('iss:altitude'), value: `${formatNumber(position.altitudeKm)} km` },
          { label: t('iss:speed'), value: `${formatNumber(position.speedKmPerSecond, 2)} km/s` },
          ...['latitude', 'longitude'].map((axis) => ({
            label: t(`location:${axis}.label`),
            value: formatAngle(position[axis], axis, 1),
          })),
        ]}
      />
    </>
  )
}
