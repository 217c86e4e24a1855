// The part of SGP4's initialization that models atmospheric drag. Comments give the symbol of each
// quantity in Spacetrack Report No. 3.
import { EARTH_RADIUS_KM, J2, J3 } from './gravityModel.js'

// Density is proportional to ((ceiling - floor) / (radius - floor)) ** 4.
const DENSITY_CEILING_KM = 120
const DENSITY_FLOOR_KM = 78
const MINIMUM_DENSITY_FLOOR_KM = 20

// SGP4 omits its higher-order drag terms below this perigee height.
const HIGHER_ORDER_PERIGEE_KM = 220

// SGP4 omits the terms that divide by the eccentricity below this value.
const CIRCULAR_ECCENTRICITY = 1e-4

const ZERO_HIGHER_ORDER_TERMS = {
  axisLoss2: 0,
  axisLoss3: 0,
  axisLoss4: 0,
  anomalyGain3: 0,
  anomalyGain4: 0,
  anomalyGain5: 0,
  eccentricityAmplitude: 0,
  perigeeRate: 0,
  anomalyAmplitude: 0,
}

function getAtmosphere({ semiMajorAxis, eccentricity }, perigeeHeightKm) {
  const floorHeightKm = Math.min(
    DENSITY_FLOOR_KM,
    Math.max(MINIMUM_DENSITY_FLOOR_KM, perigeeHeightKm - DENSITY_FLOOR_KM)
  )
  const floorRadius = 1 + floorHeightKm / EARTH_RADIUS_KM // s
  const inverseHeight = 1 / (semiMajorAxis - floorRadius) // ξ
  const heightVariation = semiMajorAxis * eccentricity * inverseHeight // η
  const density = (((DENSITY_CEILING_KM - floorHeightKm) / EARTH_RADIUS_KM) * inverseHeight) ** 4
  const heightProduct = Math.abs(1 - heightVariation ** 2) // ψ²
  return {
    floorRadius,
    inverseHeight,
    heightVariation,
    density,
    heightProduct,
    averageDensity: density / heightProduct ** 3.5,
    squaredVariation: heightVariation ** 2,
    eccentricVariation: eccentricity * heightVariation,
  }
}

/** C2 */
function getAxisDecay({ meanMotion, semiMajorAxis, cosInclination }, atmosphere) {
  const { inverseHeight, heightProduct, squaredVariation, eccentricVariation } = atmosphere
  const sphericalTerm =
    semiMajorAxis * (1 + 1.5 * squaredVariation + eccentricVariation * (4 + squaredVariation))
  const oblateTerm =
    ((0.375 * J2 * inverseHeight) / heightProduct) *
    (3 * cosInclination ** 2 - 1) *
    (8 + 3 * squaredVariation * (8 + squaredVariation))
  return atmosphere.averageDensity * meanMotion * (sphericalTerm + oblateTerm)
}

/** The factor common to C4 and C5. */
function getEccentricityScale({ semiMajorAxis, eccentricity }, { averageDensity }) {
  return 2 * averageDensity * semiMajorAxis * (1 - eccentricity ** 2)
}

/** C4 */
function getEccentricityDecay(elements, atmosphere) {
  const { meanMotion, semiMajorAxis, eccentricity, cosInclination, sinInclination } = elements
  const { inverseHeight, heightVariation, heightProduct, squaredVariation, eccentricVariation } =
    atmosphere
  const sphericalTerm =
    heightVariation * (2 + squaredVariation / 2) + eccentricity * (0.5 + 2 * squaredVariation)
  const inclinationTerm =
    -3 *
    (3 * cosInclination ** 2 - 1) *
    (1 - 2 * eccentricVariation + squaredVariation * (1.5 - eccentricVariation / 2))
  const perigeeTerm =
    0.75 *
    sinInclination ** 2 *
    (2 * squaredVariation - eccentricVariation * (1 + squaredVariation)) *
    Math.cos(2 * elements.argumentOfPerigee)
  const oblateTerm =
    ((J2 * inverseHeight) / (semiMajorAxis * heightProduct)) * (inclinationTerm + perigeeTerm)
  return meanMotion * getEccentricityScale(elements, atmosphere) * (sphericalTerm - oblateTerm)
}

/** Polynomial coefficients; the suffix of each name is the power of time that it multiplies. */
function getHigherOrderPolynomials({ semiMajorAxis }, { inverseHeight, floorRadius }, axisLoss1) {
  const scale = inverseHeight * axisLoss1
  const axisLoss2 = 4 * semiMajorAxis * scale * axisLoss1 // D2
  const axisLoss3 = (axisLoss2 * scale * (17 * semiMajorAxis + floorRadius)) / 3 // D3
  const axisLoss4 =
    (axisLoss2 * scale ** 2 * semiMajorAxis * (221 * semiMajorAxis + 31 * floorRadius)) / 6 // D4
  return {
    axisLoss2,
    axisLoss3,
    axisLoss4,
    anomalyGain3: axisLoss2 + 2 * axisLoss1 ** 2,
    anomalyGain4: (3 * axisLoss3 + axisLoss1 * (12 * axisLoss2 + 10 * axisLoss1 ** 2)) / 4,
    anomalyGain5:
      (3 * axisLoss4 +
        12 * axisLoss1 * axisLoss3 +
        6 * axisLoss2 ** 2 +
        15 * axisLoss1 ** 2 * (2 * axisLoss2 + axisLoss1 ** 2)) /
      5,
  }
}

/** The terms that arise because drag is strongest at perigee. */
function getPerigeeTerms(elements, atmosphere, dragTerm) {
  const { meanMotion, eccentricity, sinInclination, argumentOfPerigee } = elements
  const { density, inverseHeight, squaredVariation, eccentricVariation } = atmosphere
  const isCircular = eccentricity <= CIRCULAR_ECCENTRICITY
  const perigeeDrift = // C3
    (-2 * density * inverseHeight * (J3 / J2) * meanMotion * sinInclination) / eccentricity
  const eccentricityVariation = // C5
    getEccentricityScale(elements, atmosphere) *
    (1 + 2.75 * (squaredVariation + eccentricVariation) + eccentricVariation * squaredVariation)
  return {
    eccentricityAmplitude: dragTerm * eccentricityVariation,
    perigeeRate: isCircular ? 0 : dragTerm * perigeeDrift * Math.cos(argumentOfPerigee),
    anomalyAmplitude: isCircular ? 0 : (-(2 / 3) * density * dragTerm) / eccentricVariation,
  }
}

export function getDragCoefficients(elements, secularRates, dragTerm) {
  const { semiMajorAxis, eccentricity, meanAnomaly } = elements
  const perigeeHeightKm = (semiMajorAxis * (1 - eccentricity) - 1) * EARTH_RADIUS_KM
  const atmosphere = getAtmosphere(elements, perigeeHeightKm)
  const axisLoss1 = dragTerm * getAxisDecay(elements, atmosphere) // C1
  const higherOrderTerms =
    perigeeHeightKm < HIGHER_ORDER_PERIGEE_KM
      ? ZERO_HIGHER_ORDER_TERMS
      : {
          ...getHigherOrderPolynomials(elements, atmosphere, axisLoss1),
          ...getPerigeeTerms(elements, atmosphere, dragTerm),
        }
  return {
    axisLoss1,
    anomalyGain2: 1.5 * axisLoss1,
    nodeGain2: 3.5 * (1 - eccentricity ** 2) * secularRates.firstOrderAscendingNode * axisLoss1,
    eccentricityLoss1: dragTerm * getEccentricityDecay(elements, atmosphere),
    heightVariation: atmosphere.heightVariation,
    epochHeightTerm: (1 + atmosphere.heightVariation * Math.cos(meanAnomaly)) ** 3,
    epochSinAnomaly: Math.sin(meanAnomaly),
    ...higherOrderTerms,
  }
}
