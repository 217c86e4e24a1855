import { Children, Fragment } from 'react'
import { View } from 'react-native'

import Card from './Card.js'

/** A panel whose children are separated by hairlines. */
export default function RowGroup({ children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View className="mx-4 h-px bg-divider" />}
          {child}
        </Fragment>
      ))}
    </Card>
  )
}
