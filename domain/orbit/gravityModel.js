// WGS-72, the model to which element sets are fitted. SGP4 measures lengths in Earth radii and
// time in minutes.
export const EARTH_RADIUS_KM = 6378.135
const GRAVITATIONAL_PARAMETER_KM3_PER_S2 = 398600.8

/** The mean motion in radians per minute of an orbit whose semi-major axis is 1 Earth radius. */
export const SURFACE_MEAN_MOTION =
  60 * Math.sqrt(GRAVITATIONAL_PARAMETER_KM3_PER_S2 / EARTH_RADIUS_KM ** 3)

/** The speed of that orbit. */
export const SPEED_UNIT_KM_PER_SECOND = (EARTH_RADIUS_KM * SURFACE_MEAN_MOTION) / 60

// Zonal harmonics of the gravity field.
export const J2 = 0.001082616
export const J3 = -0.00000253881
export const J4 = -0.00000165597
