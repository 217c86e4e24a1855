import { useCallback, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { CITY_CATALOG } from '../assets/cities/cityCatalog.js'
import { createCoarseLocation } from '../domain/location/location.js'
import { findNearbyCity, getDistanceKm } from '../domain/location/nearbyCity.js'
import { AXIS_COMPASS_POINTS } from '../domain/sky/coordinates.js'
import { useIsForeground } from './appState.js'
import { useLocale } from './language.js'
import { useServices } from './services.js'
import { useSettings } from './settings.js'

// Coarse positions vary by several kilometres while the phone stays still.
const RELOCATION_DISTANCE_KM = 20

/** `location` is `{ latitude, longitude, timeZone }` or `null`; `source` is `device`, `manual` or `none`. */
export function useLocation() {
  const { settings, updateSettings } = useSettings()
  const { lat, lon, timeZone, locationSource: source } = settings
  const location = useMemo(
    () => (source === 'none' ? null : { latitude: lat, longitude: lon, timeZone }),
    [lat, lon, timeZone, source]
  )
  const setLocation = useCallback(
    ({ latitude, longitude, timeZone }, locationSource) =>
      updateSettings({ lat: latitude, lon: longitude, timeZone, locationSource }),
    [updateSettings]
  )
  const clearLocation = () =>
    updateSettings({ lat: null, lon: null, timeZone: null, locationSource: 'none' })
  return { location, source, setLocation, clearLocation }
}

/** `formatCoordinates(location, fractionDigitCount)` gives "41.89° N 12.51° E". */
export function useCoordinateFormatter() {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  return useCallback(
    (location, fractionDigitCount = 2) => {
      const angles = Object.entries(AXIS_COMPASS_POINTS).map(([axis, [positive, negative]]) => {
        const letter = t(`common:compassLetters.${location[axis] < 0 ? negative : positive}`)
        return `${formatNumber(Math.abs(location[axis]), fractionDigitCount)}°\u00a0${letter}`
      })
      return angles.join(' ')
    },
    [t, formatNumber]
  )
}

/** `getLocationName(location)` gives the nearby city in the current language, or the coordinates. */
export function useLocationNameGetter() {
  const { language } = useLocale()
  const formatCoordinates = useCoordinateFormatter()
  return useCallback(
    (location) =>
      findNearbyCity(CITY_CATALOG, location, language)?.name ?? formatCoordinates(location, 1),
    [language, formatCoordinates]
  )
}

/** `null` without a location. */
export function useLocationName(location) {
  const getLocationName = useLocationNameGetter()
  return useMemo(() => location && getLocationName(location), [location, getLocationName])
}

/** Keeps a location that came from the device current as the user travels. It never prompts. */
export function DeviceLocationUpdater({ children }) {
  const { location: locationService } = useServices()
  const { location, source, setLocation } = useLocation()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (source !== 'device' || !isForeground) return
    let isCurrent = true
    async function updateLocation() {
      if ((await locationService.getPermission()) !== 'granted') return
      const { coordinates } = await locationService.getPosition({ mayPrompt: false })
      if (
        isCurrent &&
        coordinates &&
        getDistanceKm(location, coordinates) > RELOCATION_DISTANCE_KM
      ) {
        setLocation(createCoarseLocation(coordinates), 'device')
      }
    }
    updateLocation()
    return () => {
      isCurrent = false
    }
  }, [source, isForeground, location, locationService, setLocation])

  return children
}
