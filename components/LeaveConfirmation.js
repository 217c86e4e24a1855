import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import ConfirmSheet from './ConfirmSheet.js'

/** While `isEnabled`, asks before any exit from the screen: back button, gesture or Android back. */
export default function LeaveConfirmation({ isEnabled, ...sheetProps }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action))

  if (!blockedAction) return null
  return (
    <ConfirmSheet
      {...sheetProps}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
    />
  )
}
