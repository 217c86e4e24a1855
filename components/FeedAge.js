import { useTranslation } from 'react-i18next'

import { useNow } from '../state/clock.js'
import { useLocale } from '../state/language.js'
import Text from './Text.js'

/** "Updated 8 min ago" for the result of `useFeed`, or why there is no data. */
export default function FeedAge({ feed, className }) {
  const { t } = useTranslation()
  const { formatAge } = useLocale()
  const timeMs = useNow()

  function getText() {
    if (feed.data) return t('live:feed.updated', { age: formatAge(timeMs - feed.fetchedAtMs) })
    if (feed.isLoading) return t('live:feed.loading')
    return feed.isOffline ? t('live:feed.offline') : t('live:feed.unavailable')
  }

  return (
    <Text variant="caption" tone={feed.isStale ? 'warning' : 'muted'} className={className}>
      {getText()}
    </Text>
  )
}
