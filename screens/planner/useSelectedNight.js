import { useRoute } from '@react-navigation/native'
import { z } from 'zod'

import { useClock } from '../../state/clock.js'
import { useLocation, useLocationName } from '../../state/location.js'
import { useNightConditions, useTonightDate } from '../../state/night.js'
import {
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  timeZoneSchema,
} from '../../utils/schemas.js'

/** The range in which the rise and set times are verified. */
export const FIRST_NIGHT_DATE = '1900-01-01'
export const LAST_NIGHT_DATE = '2099-12-31'

// A link can carry anything, so an invalid parameter counts as absent.
const paramsSchema = z.object({
  date: localDateSchema
    .refine((date) => FIRST_NIGHT_DATE <= date && date <= LAST_NIGHT_DATE)
    .catch(undefined),
  site: z
    .object({
      name: z.string().optional(),
      location: z.object({
        latitude: latitudeSchema,
        longitude: longitudeSchema,
        timeZone: timeZoneSchema,
      }),
    })
    .catch(undefined),
})

/**
 * The night that the route's `date` and `site` (`{ name?, location }`) select, by default tonight
 * at the user's location. `location` and `conditions` are `null` without either. `params` selects
 * the same night on another route.
 */
export function useSelectedNight() {
  const params = paramsSchema.parse(useRoute().params ?? {})
  const clock = useClock()
  const { location: userLocation } = useLocation()
  const location = params.site?.location ?? userLocation
  const locationName = useLocationName(location)
  const tonightDate = useTonightDate(location)
  const nightDate = params.date ?? tonightDate
  return {
    params,
    location,
    siteName: params.site?.name ?? locationName,
    timeZone: location?.timeZone ?? clock.timeZone,
    tonightDate,
    nightDate,
    conditions: useNightConditions(nightDate, location),
  }
}
