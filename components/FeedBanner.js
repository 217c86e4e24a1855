import { useTranslation } from 'react-i18next'

import { useNow } from '../state/clock.js'
import { useLocale } from '../state/language.js'
import Notice from './Notice.js'

/** The age of the cached data while the result of `useFeed` is offline or failed to refresh. */
export default function FeedBanner({ feed }) {
  const { t } = useTranslation()
  const { formatAge } = useLocale()
  const timeMs = useNow()
  if (!feed.isStale) return null
  const age = formatAge(timeMs - feed.fetchedAtMs)
  if (feed.isOffline) {
    return <Notice icon="cloud-offline" message={t('live:feed.offlineBanner', { age })} />
  }
  return (
    <Notice
      icon="time"
      message={t('live:feed.failedBanner', { age })}
      action={{ label: t('common:retry'), onPress: feed.refresh }}
    />
  )
}
