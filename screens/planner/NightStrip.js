import { memo, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, useWindowDimensions, View } from 'react-native'

import Text from '../../components/Text.js'
import { SCREEN_MARGIN } from '../../components/theme.js'
import Touchable from '../../components/Touchable.js'
import { useLocale } from '../../state/language.js'
import { useNightConditions } from '../../state/night.js'
import { addDays } from '../../utils/calendar.js'
import { capitalize } from '../../utils/formatters.js'

const NIGHT_COUNT = 14
const VISIBLE_NIGHT_COUNT = 6
const ITEM_WIDTH = 68
const ITEM_PADDING = 3
const MAXIMUM_FONT_SCALE = 2

function listDates(startDate) {
  return Array.from({ length: NIGHT_COUNT }, (_, index) => addDays(startDate, index))
}

const NightButton = memo(function NightButton({ date, location, isSelected, width, onSelect }) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const { score } = useNightConditions(date, location)
  const surface = isSelected ? 'border-accent-text bg-accent-text/10' : 'border-divider bg-panel'
  return (
    <View style={{ width, paddingHorizontal: ITEM_PADDING }}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDate(date, 'full')}. ${t('sky:score', { score })}`}
        onPress={() => onSelect(date)}
        className={`items-center rounded-button border py-1.5 ${surface}`}
      >
        <Text variant="caption" tone={isSelected ? 'accentText' : 'muted'}>
          {capitalize(formatDate(date, 'weekdayShort'))} {Number(date.slice(8))}
        </Text>
        <Text variant="heading" isNumeric className="font-bold">
          {score}
        </Text>
      </Touchable>
    </View>
  )
})

/** The two weeks from tonight, or else from the last date that was selected outside the strip. */
function useStripDates(tonightDate, selectedDate) {
  const [distantStartDate, setDistantStartDate] = useState(selectedDate)
  const comingDates = listDates(tonightDate)
  if (comingDates.includes(selectedDate)) return comingDates
  const distantDates = listDates(distantStartDate)
  if (!distantDates.includes(selectedDate)) setDistantStartDate(selectedDate)
  return distantDates
}

/** Nights with their scores. Those off the screen are calculated after the first frame. */
export default function NightStrip({ tonightDate, selectedDate, location, onSelect }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const { fontScale } = useWindowDimensions()
  const width = ITEM_WIDTH * Math.min(MAXIMUM_FONT_SCALE, Math.max(1, fontScale))
  const dates = useStripDates(tonightDate, selectedDate)
  const selectedIndex = dates.indexOf(selectedDate)

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * width })
  }, [selectedIndex, width])

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('planner:comingNights')}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={VISIBLE_NIGHT_COUNT}
      maxToRenderPerBatch={2}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - ITEM_PADDING }}
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => (
        <NightButton
          date={date}
          location={location}
          isSelected={date === selectedDate}
          width={width}
          onSelect={onSelect}
        />
      )}
    />
  )
}
