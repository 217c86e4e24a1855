import { useTranslation } from 'react-i18next'

import StateMessage from '../../components/StateMessage.js'
import { findNextLaunch, listUpcomingLaunches } from '../../domain/live/launches.js'
import { useNow } from '../../state/clock.js'
import { useFeed } from '../../state/feeds.js'
import FeedScreen from './FeedScreen.js'
import LaunchCard from './LaunchCard.js'
import { SOURCES } from './sources.js'

export default function LaunchesScreen({ navigation }) {
  const { t } = useTranslation()
  const feed = useFeed('launches')
  const timeMs = useNow()

  function renderLaunches(data) {
    const launches = listUpcomingLaunches(data, timeMs)
    if (launches.length === 0) {
      return (
        <StateMessage
          icon="rocket-outline"
          title={t('live:launches.emptyTitle')}
          message={t('live:launches.emptyMessage')}
          action={{ label: t('live:feed.refresh'), onPress: feed.refresh }}
        />
      )
    }
    const nextLaunch = findNextLaunch(launches, timeMs)
    return launches.map((launch) => (
      <LaunchCard
        key={launch.id}
        launch={launch}
        isFeatured={launch === nextLaunch}
        onPress={() => navigation.navigate('LaunchDetail', { launchId: launch.id })}
      />
    ))
  }

  return (
    <FeedScreen
      title={t('live:launches.title')}
      feed={feed}
      source={SOURCES.launchLibrary}
      skeletonHeights={['h-52', 'h-32', 'h-32', 'h-32']}
      renderData={renderLaunches}
    />
  )
}
