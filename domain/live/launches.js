import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time.js'

export function hasPreciseTime({ liftoffPrecision }) {
  return liftoffPrecision === 'minute' || liftoffPrecision === 'hour'
}

export function hasCountdown(launch, timeMs) {
  const isCounting = launch.status !== 'hold' && launch.status !== 'inFlight'
  return isCounting && hasPreciseTime(launch) && Date.parse(launch.liftoffTime) > timeMs
}

// A placeholder is 00:00 UTC on the last day of its period.
function getLatestLiftoffMs(launch) {
  return Date.parse(launch.liftoffTime) + (hasPreciseTime(launch) ? 0 : DAY_MS)
}

/** A launch stays listed for an hour after liftoff and for as long as its window is open. */
export function listUpcomingLaunches(launches, timeMs) {
  return launches.filter(
    (launch) =>
      Math.max(getLatestLiftoffMs(launch) + HOUR_MS, Date.parse(launch.windowEnd)) > timeMs
  )
}

export function findNextLaunch(launches, timeMs) {
  return launches.find((launch) => getLatestLiftoffMs(launch) > timeMs) ?? null
}

export function splitCountdown(durationMs) {
  return {
    days: Math.floor(durationMs / DAY_MS),
    hours: Math.floor(durationMs / HOUR_MS) % 24,
    minutes: Math.floor(durationMs / MINUTE_MS) % 60,
    seconds: Math.floor(durationMs / SECOND_MS) % 60,
  }
}
