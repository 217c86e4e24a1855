import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import FeedAge from '../../components/FeedAge.js'
import Icon from '../../components/Icon.js'
import Skeleton from '../../components/Skeleton.js'
import Text from '../../components/Text.js'

export default function LiveTile({ feed, routeName, icon, label, value, detail }) {
  const navigation = useNavigation()
  return (
    <Card
      onPress={() => navigation.navigate(routeName)}
      className="min-h-[132px] shrink grow gap-1"
    >
      <View className="mb-1 flex-row flex-wrap items-center justify-between">
        <Text variant="label">{label}</Text>
        <Icon name={icon} size={18} tone="accentText" />
      </View>
      <View className="grow">
        {feed.isLoading ? (
          <Skeleton className="my-1 h-10 w-24 rounded-chip" />
        ) : (
          <Text variant="value" isNumeric>
            {value ?? '–'}
          </Text>
        )}
        {detail && (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      <FeedAge feed={feed} />
    </Card>
  )
}
