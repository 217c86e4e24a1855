import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import FeedAge from '../../components/FeedAge.js'
import Icon from '../../components/Icon.js'
import Skeleton from '../../components/Skeleton.js'
import Text from '../../components/Text.js'

/** `illustration` stands at the right, in place of the `icon`. */
export default function LiveTile({ feed, routeName, icon, illustration, label, value, detail }) {
  const navigation = useNavigation()
  return (
    <Card
      onPress={() => navigation.navigate(routeName)}
      className="min-h-[132px] shrink grow flex-row items-center gap-3"
    >
      <View className="flex-1 gap-1 self-stretch">
        <View className="mb-1 flex-row flex-wrap items-center justify-between">
          <Text variant="label">{label}</Text>
          {!illustration && <Icon name={icon} size={18} tone="accentText" />}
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
      </View>
      {illustration}
    </Card>
  )
}
