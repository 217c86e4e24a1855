import { Pressable, useWindowDimensions, View } from 'react-native'

import Card from './Card.js'
import Text from './Text.js'

const MIN_CELL_WIDTH = 88

function ValueCell({ label, value, onPress, hasDivider, width }) {
  const Container = onPress ? Pressable : View
  return (
    <Container
      accessible
      role={onPress ? 'button' : undefined}
      onPress={onPress}
      className={`min-h-11 grow items-center justify-between gap-0.5 border-divider px-1 ${hasDivider ? 'border-l' : ''} ${onPress ? 'active:opacity-60' : ''}`}
      style={{ width }}
    >
      <Text variant="label" className="text-center">
        {label}
      </Text>
      <Text variant="heading" isNumeric className="text-center font-bold">
        {value}
      </Text>
    </Container>
  )
}

function getColumnCount(itemCount, windowWidth, fontScale) {
  const fittingCount = Math.max(1, Math.floor((windowWidth - 34) / (MIN_CELL_WIDTH * fontScale)))
  const rowCount = Math.ceil(itemCount / fittingCount)
  return Math.ceil(itemCount / rowCount)
}

/** `items` are `{ label, value, onPress? }`. They wrap on a narrow screen or with large text. */
export default function ValueStrip({ items, isPlain = false }) {
  const { width, fontScale } = useWindowDimensions()
  const columnCount = getColumnCount(items.length, width, fontScale)
  const cells = (
    <View className={`flex-row flex-wrap gap-y-3 ${isPlain ? '' : 'py-3'}`}>
      {items.map((item, index) => (
        <ValueCell
          key={item.label}
          hasDivider={index % columnCount > 0}
          width={`${Math.floor(100 / columnCount)}%`}
          {...item}
        />
      ))}
    </View>
  )
  return isPlain ? cells : <Card isPadded={false}>{cells}</Card>
}
