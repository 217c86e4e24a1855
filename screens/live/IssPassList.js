import { useState } from 'react'
import { View } from 'react-native'

import AlertButton from '../../components/AlertButton.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import IssPassCard from './IssPassCard.js'
import { useIssPassText } from './issPassText.js'

function PassRows({ passes, timeZone, onSelect }) {
  const { formatPassDay, formatPassTime, formatPassRoute, formatPassFigures } =
    useIssPassText(timeZone)
  if (passes.length === 0) return null
  return (
    <RowGroup>
      {passes.map((pass) => (
        <View key={pass.startTimeMs} className="flex-row items-center pr-2">
          <View className="flex-1">
            <Row
              title={`${formatPassDay(pass)} · ${formatPassTime(pass)}`}
              subtitle={`${formatPassRoute(pass)} · ${formatPassFigures(pass)}`}
              trailing={false}
              onPress={() => onSelect(pass.startTimeMs)}
            />
          </View>
          <AlertButton kind="issPass" timeMs={pass.startTimeMs} />
        </View>
      ))}
    </RowGroup>
  )
}

/** The selected pass expands where it stands, so that its sky plot opens under the finger. */
export default function IssPassList({ passes, timeZone }) {
  const [selectedTimeMs, setSelectedTimeMs] = useState(null)
  const selectedIndex = Math.max(
    0,
    passes.findIndex((pass) => pass.startTimeMs === selectedTimeMs)
  )
  const rowProps = { timeZone, onSelect: setSelectedTimeMs }
  return (
    <>
      <PassRows passes={passes.slice(0, selectedIndex)} {...rowProps} />
      <IssPassCard pass={passes[selectedIndex]} timeZone={timeZone} />
      <PassRows passes={passes.slice(selectedIndex + 1)} {...rowProps} />
    </>
  )
}
