import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import FeedBanner from '../../components/FeedBanner.js'
import Screen, { SCROLL_PROPS, useRefreshControl } from '../../components/Screen.js'
import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import { listCurrentAsteroids } from '../../domain/live/asteroids.js'
import { useClock } from '../../state/clock.js'
import { useFeed } from '../../state/feeds.js'
import { useLocale } from '../../state/language.js'
import AsteroidCard from './AsteroidCard.js'
import AsteroidSummary from './AsteroidSummary.js'
import FeedFooter from './FeedFooter.js'
import FeedScreen from './FeedScreen.js'
import { SOURCES } from './sources.js'

const INITIAL_CARD_COUNT = 5

function AsteroidList({ feed, asteroids }) {
  const { t } = useTranslation()
  const { formatDay } = useLocale()
  const [isHazardousOnly, setIsHazardousOnly] = useState(false)
  const refreshControl = useRefreshControl(feed.refresh, feed.isRefreshing)
  const listedAsteroids = asteroids.filter(({ hazardous }) => hazardous || !isHazardousOnly)
  const formatDayAt = (index) => formatDay(Date.parse(listedAsteroids[index].date), 'full')

  function renderAsteroid({ item, index }) {
    const isFirstOfDay = index === 0 || formatDayAt(index) !== formatDayAt(index - 1)
    return (
      <View className="gap-3">
        {isFirstOfDay && (
          <Text variant="label" role="heading" className="mt-2">
            {formatDayAt(index)}
          </Text>
        )}
        <AsteroidCard asteroid={item} />
      </View>
    )
  }

  return (
    <FlatList
      {...SCROLL_PROPS}
      data={listedAsteroids}
      keyExtractor={({ id, date }) => `${id}/${date}`}
      renderItem={renderAsteroid}
      initialNumToRender={INITIAL_CARD_COUNT}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3">
          <FeedBanner feed={feed} />
          <AsteroidSummary
            asteroids={asteroids}
            isHazardousOnly={isHazardousOnly}
            onChangeFilter={setIsHazardousOnly}
          />
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          icon="shield-checkmark-outline"
          title={t('live:asteroids.noHazardTitle')}
          action={{ label: t('live:asteroids.showAll'), onPress: () => setIsHazardousOnly(false) }}
        />
      }
      ListFooterComponent={<FeedFooter feed={feed} source={SOURCES.neoWs} />}
    />
  )
}

export default function AsteroidsScreen() {
  const { t } = useTranslation()
  const { today, timeZone } = useClock()
  const feed = useFeed('neo')
  const asteroids = useMemo(
    () => listCurrentAsteroids(feed.data ?? [], today, timeZone),
    [feed.data, today, timeZone]
  )
  const title = t('live:asteroids.title')

  if (asteroids.length > 0) {
    return (
      <Screen title={title} isScrollable={false}>
        <AsteroidList feed={feed} asteroids={asteroids} />
      </Screen>
    )
  }
  return (
    <FeedScreen
      title={title}
      feed={feed}
      source={SOURCES.neoWs}
      skeletonHeights={['h-16', 'h-20', 'h-40', 'h-40', 'h-40']}
      renderData={() => (
        <StateMessage
          icon="telescope-outline"
          title={t('live:asteroids.emptyTitle')}
          message={t('live:asteroids.emptyMessage')}
          action={{ label: t('live:feed.refresh'), onPress: feed.refresh }}
        />
      )}
    />
  )
}
