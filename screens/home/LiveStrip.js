import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import FeedBanner from '../../components/FeedBanner.js'
import { useLaunchHeadline } from '../../components/useLaunchText.js'
import ValueStrip from '../../components/ValueStrip.js'
import { findNextLaunch } from '../../domain/live/launches.js'
import { useNow } from '../../state/clock.js'
import { useFeeds } from '../../state/feeds.js'
import { useLocale } from '../../state/language.js'

export default function LiveStrip() {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const navigation = useNavigation()
  const { crew, launches, kp } = useFeeds()
  const launchHeadline = useLaunchHeadline(findNextLaunch(launches.data ?? [], useNow()))
  const [oldestStaleFeed] = [crew, launches, kp]
    .filter(({ isStale }) => isStale)
    .sort((first, second) => first.fetchedAtMs - second.fetchedAtMs)

  function createItem(routeName, label, value) {
    return { label, value: value ?? '–', onPress: () => navigation.navigate(routeName) }
  }

  return (
    <View className="gap-3">
      <ValueStrip
        items={[
          createItem(
            'Crew',
            t('live:crew.inSpace'),
            crew.data && t('live:crew.people', { count: crew.data.count })
          ),
          createItem('Launches', t('live:launches.next'), launchHeadline),
          createItem(
            'Aurora',
            t('live:aurora.title'),
            kp.data && t('live:aurora.kp', { kp: formatNumber(kp.data.current.kp, 1) })
          ),
        ]}
      />
      {oldestStaleFeed && <FeedBanner feed={oldestStaleFeed} />}
    </View>
  )
}
