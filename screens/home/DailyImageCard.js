import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Chip from '../../components/Chip.js'
import DailyImagePhoto from '../../components/DailyImagePhoto.js'
import Scrim from '../../components/Scrim.js'
import Skeleton from '../../components/Skeleton.js'
import Text from '../../components/Text.js'
import { useDailyImageStatus } from '../../components/useDailyImageStatus.js'
import { useClock } from '../../state/clock.js'
import { useDailyImage } from '../../state/dailyImage.js'
import { useLocale } from '../../state/language.js'

export default function DailyImageCard() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useLocale()
  const { today } = useClock()
  const { entry, imageUri, isLoading } = useDailyImage()
  const status = useDailyImageStatus()
  return (
    <Card
      onPress={() => navigation.navigate('DailyImage')}
      className="min-h-[212px] md:min-h-[420px] justify-between gap-3"
    >
      <DailyImagePhoto imageUri={imageUri} isVideo={entry?.mediaType === 'video'} />
      {imageUri && <Scrim opacities={[0, 0.1, 0.85]} />}
      <View className="items-start">
        {entry && status && <Chip tone="secondary" icon={status.icon} label={status.message} />}
      </View>
      <View className="gap-1">
        <Text variant="label" tone="secondary">
          {`${t('dailyImage:title')} · ${formatDate(entry?.date ?? today, 'dayMonth')}`}
        </Text>
        {isLoading && <Skeleton className="h-6 w-52 rounded-chip" />}
        {!entry && !isLoading && <Text variant="heading">{status?.message}</Text>}
        {entry && (
          <Text variant="title" numberOfLines={2}>
            {entry.title}
          </Text>
        )}
      </View>
    </Card>
  )
}
