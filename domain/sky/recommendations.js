import { containsTime } from './intervals.js'

/** In order of increasing light grasp. */
export const EQUIPMENT_TYPES = ['eyes', 'binoculars', 'telescope']

const MESSIER_COUNT = 6
const TYPE_ORDER = ['satellite', 'shower', 'planet', 'moon']
// The ranking works in magnitudes: each constant is the brightness that one factor is worth.
const SHOWPIECE_BONUS = 3
const MATCHING_EQUIPMENT_BONUS = 4
const DEGREES_OF_ALTITUDE_PER_MAGNITUDE = 20
const FULL_MOON_PENALTY_BY_OBJECT_TYPE = { galaxy: 4, nebula: 3, supernovaRemnant: 4 }

function rankMessierTarget(target, conditions, equipment) {
  const { altitude, bestTimeMs } = target.visibility
  const moonlight = containsTime(conditions.moonUpIntervals, bestTimeMs)
    ? conditions.moonPhase.illumination
    : 0
  return (
    altitude / DEGREES_OF_ALTITUDE_PER_MAGNITUDE -
    target.magnitude -
    moonlight * (FULL_MOON_PENALTY_BY_OBJECT_TYPE[target.objectType] ?? 0) +
    (target.isShowpiece ? SHOWPIECE_BONUS : 0) +
    (target.equipment === equipment ? MATCHING_EQUIPMENT_BONUS : 0)
  )
}

/** The visible `targets` within reach of `equipment`, keeping the best-placed Messier objects. */
export function recommendTargets(targets, conditions, equipment) {
  const reachableEquipment = EQUIPMENT_TYPES.slice(0, EQUIPMENT_TYPES.indexOf(equipment) + 1)
  const candidates = targets.filter(
    (target) => target.visibility && reachableEquipment.includes(target.equipment)
  )
  const messierTargets = candidates
    .filter(({ type }) => type === 'messier')
    .map((target) => ({ target, rank: rankMessierTarget(target, conditions, equipment) }))
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MESSIER_COUNT)
    .map(({ target }) => target)

  return [
    ...TYPE_ORDER.flatMap((type) => candidates.filter((target) => target.type === type)),
    ...messierTargets,
  ]
}
