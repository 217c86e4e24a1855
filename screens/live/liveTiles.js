import { useTranslation } from 'react-i18next'

import { useLaunchHeadline } from '../../components/useLaunchText.js'
import { listCurrentAsteroids } from '../../domain/live/asteroids.js'
import { getKpLevel } from '../../domain/live/kp.js'
import { findNextLaunch } from '../../domain/live/launches.js'
import { useClock, useNow } from '../../state/clock.js'
import { useFeed } from '../../state/feeds.js'
import { useLocale } from '../../state/language.js'
import LiveTile from './LiveTile.js'

export function LaunchesTile() {
  const { t } = useTranslation()
  const feed = useFeed('launches')
  const launch = findNextLaunch(feed.data ?? [], useNow())
  return (
    <LiveTile
      feed={feed}
      routeName="Launches"
      icon="rocket-outline"
      label={t('live:launches.title')}
      value={useLaunchHeadline(launch)}
      detail={feed.data && (launch?.vehicle ?? t('live:launches.emptyTitle'))}
    />
  )
}

export function AuroraTile() {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const feed = useFeed('kp')
  const current = feed.data?.current
  return (
    <LiveTile
      feed={feed}
      routeName="Aurora"
      icon="pulse-outline"
      label={t('live:aurora.title')}
      value={current && t('live:aurora.kp', { kp: formatNumber(current.kp, 1) })}
      detail={current && t(`live:aurora.levels.${getKpLevel(current.kp)}`)}
    />
  )
}

export function AsteroidsTile() {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const { today, timeZone } = useClock()
  const feed = useFeed('neo')
  return (
    <LiveTile
      feed={feed}
      routeName="Asteroids"
      icon="warning-outline"
      label={t('live:asteroids.title')}
      value={feed.data && formatNumber(listCurrentAsteroids(feed.data, today, timeZone).length)}
      detail={feed.data && t('live:asteroids.period')}
    />
  )
}

export function CrewTile() {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const feed = useFeed('crew')
  return (
    <LiveTile
      feed={feed}
      routeName="Crew"
      icon="people-outline"
      label={t('live:crew.title')}
      value={feed.data && formatNumber(feed.data.count)}
      detail={feed.data && t('live:crew.peopleInSpace', { count: feed.data.count })}
    />
  )
}
