import FeedBanner from '../../components/FeedBanner.js'
import FeedPlaceholder from '../../components/FeedPlaceholder.js'
import Screen from '../../components/Screen.js'
import FeedFooter from './FeedFooter.js'

/** A screen around one feed. `renderData(data)` is called only when there is data. */
export default function FeedScreen({ feed, source, skeletonHeights, renderData, ...screenProps }) {
  return (
    <Screen onRefresh={feed.refresh} isRefreshing={feed.isRefreshing} {...screenProps}>
      {feed.data ? (
        <>
          <FeedBanner feed={feed} />
          {renderData(feed.data)}
          <FeedFooter feed={feed} source={source} />
        </>
      ) : (
        <FeedPlaceholder feed={feed} skeletonHeights={skeletonHeights} />
      )}
    </Screen>
  )
}
