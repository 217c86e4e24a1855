export function describeBadge(t, { metric, target }) {
  return t(`progress:badgeConditions.${metric}`, { count: target })
}

export function describeMission(t, { type, target }) {
  return t(`progress:missionTitles.${type}`, { target })
}
