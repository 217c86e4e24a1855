import { View } from 'react-native'

/** Lays `items` out in rows of `columnCount` equal cells. */
export default function TileGrid({ items, columnCount, renderItem }) {
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, index) => items[rowIndex * columnCount + index])
  )
  return rows.map((row, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-3">
      {row.map((item, index) => (
        <View key={index} className="flex-1">
          {item && renderItem(item)}
        </View>
      ))}
    </View>
  ))
}
