import { useTranslation } from 'react-i18next'

import LocationPicker from '../../components/location/LocationPicker.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Sheet from '../../components/Sheet.js'
import { getPlanLocation, listRecentSites } from '../../domain/plans/plans.js'
import { useCoordinateFormatter, useLocation, useLocationNameGetter } from '../../state/location.js'
import { usePlans } from '../../state/plans.js'

const RECENT_SITE_COUNT = 5

/**
 * Offers the user's location, the sites of earlier plans and any other site, without changing the
 * settings. Calls `onSelect({ name, location }, isUserLocation)` and then `onClose()`.
 */
export default function SiteSheet({ onSelect, onClose }) {
  const { t } = useTranslation()
  const formatCoordinates = useCoordinateFormatter()
  const getLocationName = useLocationNameGetter()
  const { location: userLocation } = useLocation()
  const { plans } = usePlans()
  const createSite = (location) => ({ name: getLocationName(location), location })
  const userSite = userLocation && createSite(userLocation)
  const recentSites = listRecentSites(plans, RECENT_SITE_COUNT)
    .map((plan) => ({ name: plan.site, location: getPlanLocation(plan) }))
    .filter(({ name }) => name !== userSite?.name)

  function selectSite(site) {
    onSelect(site, site === userSite)
    onClose()
  }

  const sites = [userSite, ...recentSites].filter(Boolean)
  return (
    <Sheet title={t('planner:site.title')} onClose={onClose}>
      {sites.length > 0 && (
        <RowGroup>
          {sites.map((site) => (
            <Row
              key={site.name}
              icon={site === userSite ? 'home-outline' : 'time-outline'}
              title={site.name}
              subtitle={formatCoordinates(site.location)}
              onPress={() => selectSite(site)}
            />
          ))}
        </RowGroup>
      )}
      <LocationPicker onSelect={(location) => selectSite(createSite(location))} />
    </Sheet>
  )
}
