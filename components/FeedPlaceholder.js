import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Skeleton from './Skeleton.js'
import StateMessage from './StateMessage.js'

/** A screen's content while `feed` has no data: one skeleton per height class, or the failure. */
export default function FeedPlaceholder({ feed, skeletonHeights }) {
  const { t } = useTranslation()
  if (feed.isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('live:feed.loading')} className="gap-3">
        {skeletonHeights.map((height, index) => (
          <Skeleton key={index} className={`rounded-card ${height}`} />
        ))}
      </View>
    )
  }
  return (
    <StateMessage
      icon={feed.isOffline ? 'cloud-offline-outline' : 'radio-outline'}
      tone="warning"
      title={feed.isOffline ? t('live:feed.offlineTitle') : t('live:feed.errorTitle')}
      message={feed.isOffline ? t('live:feed.offlineMessage') : t('live:feed.errorMessage')}
      action={{ label: t('common:retry'), onPress: feed.refresh }}
    />
  )
}
