import { useNavigation } from '@react-navigation/native'
import { openURL } from 'expo-linking'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Chip from '../../components/Chip.js'
import DailyImagePhoto from '../../components/DailyImagePhoto.js'
import Notice from '../../components/Notice.js'
import Text from '../../components/Text.js'
import Explanation from './Explanation.js'

function Media({ entry, imageUri }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [hasBrowserFailed, setHasBrowserFailed] = useState(false)
  const isVideo = entry.mediaType === 'video'
  const label = isVideo ? t('dailyImage:openVideo') : t('dailyImage:zoom')

  function openMedia() {
    if (isVideo) openURL(entry.url).catch(() => setHasBrowserFailed(true))
    else navigation.navigate('ImageViewer', { date: entry.date })
  }

  return (
    <>
      <Card aria-label={label} onPress={openMedia} className="aspect-[6/5] items-end justify-end">
        <DailyImagePhoto imageUri={imageUri} isVideo={isVideo} />
        <Chip tone="secondary" icon={isVideo ? 'open-outline' : 'expand'} label={label} />
      </Card>
      {hasBrowserFailed && <Notice tone="error" message={t('dailyImage:browserFailed')} />}
    </>
  )
}

export default function DailyImageEntry({ entry, imageUri }) {
  const { t } = useTranslation()
  return (
    <>
      <Media key={entry.date} entry={entry} imageUri={imageUri} />
      <View className="gap-1">
        <Text variant="value" role="heading">
          {entry.title}
        </Text>
        <Text variant="caption" tone="muted">
          {entry.credit ? t('dailyImage:credit', { credit: entry.credit }) : t('dailyImage:source')}
        </Text>
      </View>
      {entry.explanation !== '' && <Explanation entry={entry} />}
    </>
  )
}
