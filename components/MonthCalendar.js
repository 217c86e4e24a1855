import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useLocale } from '../state/language.js'
import { addDays, addMonths, getWeekdayIndex, listMonthDates } from '../utils/calendar.js'
import { capitalize } from '../utils/formatters.js'
import IconButton from './IconButton.js'
import Text from './Text.js'

const A_MONDAY = '2024-01-01'
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) => addDays(A_MONDAY, index))

function splitIntoWeeks(dates) {
  const cells = [...Array(getWeekdayIndex(dates[0])).fill(null), ...dates]
  return Array.from({ length: Math.ceil(cells.length / 7) }, (_, weekIndex) =>
    WEEKDAY_DATES.map((_, dayIndex) => cells[weekIndex * 7 + dayIndex])
  )
}

/** The month that contains `monthDate`, from Monday. `renderDay(date)` fills each cell. */
export default function MonthCalendar({
  monthDate,
  onChangeMonth,
  hasPrevious = true,
  hasNext = true,
  renderDay,
}) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton
          isPlain
          icon="chevron-back"
          label={t('common:previousMonth')}
          disabled={!hasPrevious}
          onPress={() => onChangeMonth(addMonths(monthDate, -1))}
        />
        <Text variant="heading" role="heading" className="flex-1 text-center">
          {capitalize(formatDate(monthDate, 'month'))}
        </Text>
        <IconButton
          isPlain
          icon="chevron-forward"
          label={t('common:nextMonth')}
          disabled={!hasNext}
          onPress={() => onChangeMonth(addMonths(monthDate, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {WEEKDAY_DATES.map((date) => (
          <Text key={date} variant="label" className="flex-1 text-center">
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {splitIntoWeeks(listMonthDates(monthDate)).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
