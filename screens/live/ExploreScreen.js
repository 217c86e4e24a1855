import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import Deferred from '../../components/Deferred.js'
import Notice from '../../components/Notice.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import SolarSystemCard from '../../components/SolarSystemCard.js'
import TileGrid from '../../components/TileGrid.js'
import { useFeeds } from '../../state/feeds.js'
import IssTile from './IssTile.js'
import { AsteroidsTile, AuroraTile, CrewTile, LaunchesTile } from './liveTiles.js'

const MIN_TWO_COLUMN_WIDTH = 280
const TILES = [LaunchesTile, AuroraTile, AsteroidsTile, CrewTile]

export default function ExploreScreen() {
  const { t } = useTranslation()
  const feeds = Object.values(useFeeds())
  const { width, fontScale } = useWindowDimensions()
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1
  return (
    <Screen
      isTopLevel
      title={t('common:tabs.Explore')}
      onRefresh={() => feeds.forEach((feed) => feed.refresh())}
      isRefreshing={feeds.some((feed) => feed.isRefreshing)}
    >
      <SolarSystemCard />
      <Section title={t('live:title')}>
        {feeds.some((feed) => feed.isOffline) && (
          <Notice icon="cloud-offline" message={t('live:feed.offlineHub')} />
        )}
        <Deferred skeletonHeight="h-[132px]">
          <IssTile />
        </Deferred>
        <TileGrid items={TILES} columnCount={columnCount} renderItem={(Tile) => <Tile />} />
      </Section>
    </Screen>
  )
}
