import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import Text from '../../components/Text.js'
import { SCREEN_MARGIN } from '../../components/theme.js'
import Touchable from '../../components/Touchable.js'
import { useLocale } from '../../state/language.js'
import { useNightConditions } from '../../state/night.js'
import { addDays, countDaysBetween } from '../../utils/calendar.js'
import { capitalize } from '../../utils/formatters.js'

const NIGHT_COUNT = 14
const VISIBLE_NIGHT_COUNT = 6

const NightButton = memo(function NightButton({ date, location, isSelected, onSelect }) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const { score } = useNightConditions(date, location)
  const surface = isSelected ? 'border-accent-text bg-accent-text/10' : 'border-hairline bg-panel'
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'full')}. ${t('sky:score', { score })}`}
      onPress={() => onSelect(date)}
      className={`min-w-[58px] items-center rounded-button border px-2 py-1.5 ${surface}`}
    >
      <Text variant="caption" tone={isSelected ? 'accentText' : 'muted'}>
        {capitalize(formatDate(date, 'weekdayShort'))} {Number(date.slice(8))}
      </Text>
      <Text variant="heading" isNumeric className="font-bold">
        {score}
      </Text>
    </Touchable>
  )
})

/** Two weeks of scores from `firstDate`. Off-screen nights are calculated after the first frame. */
export default function NightStrip({ firstDate, selectedDate, location, onSelect }) {
  const { t } = useTranslation()
  const selectedIndex = countDaysBetween(firstDate, selectedDate)
  const startDate = selectedIndex >= 0 && selectedIndex < NIGHT_COUNT ? firstDate : selectedDate
  return (
    <FlatList
      key={startDate}
      horizontal
      role="radiogroup"
      aria-label={t('planner:comingNights')}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={VISIBLE_NIGHT_COUNT}
      maxToRenderPerBatch={2}
      style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ gap: 6, paddingHorizontal: SCREEN_MARGIN }}
      data={Array.from({ length: NIGHT_COUNT }, (_, index) => addDays(startDate, index))}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => (
        <NightButton
          date={date}
          location={location}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
      )}
    />
  )
}
