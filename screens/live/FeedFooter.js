import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import FeedAge from '../../components/FeedAge.js'
import Text from '../../components/Text.js'

export default function FeedFooter({ feed, source }) {
  const { t } = useTranslation()
  return (
    <View className="items-center pt-2">
      <FeedAge feed={feed} className="text-center" />
      <Text variant="caption" tone="muted" className="text-center">
        {t('live:feed.source', { source })}
      </Text>
    </View>
  )
}
