import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import MonthCalendar from '../../components/MonthCalendar.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import { hasActivityBeforeMonth, isActiveDate } from '../../domain/progress/activity.js'
import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import { listMonthDates } from '../../utils/calendar.js'

export default function ActivitySection() {
  const { t } = useTranslation()
  const { today } = useClock()
  const { formatDate } = useLocale()
  const { activeDays } = useProgress().progress
  const [monthDate, setMonthDate] = useState(today)
  const dates = listMonthDates(monthDate)
  const activeCount = dates.filter((date) => isActiveDate(activeDays, date)).length

  function renderDay(date) {
    const isActive = isActiveDate(activeDays, date)
    const label = formatDate(date, 'full')
    const border = date === today ? 'border-primary' : 'border-transparent'
    return (
      <View
        accessible
        aria-label={isActive ? t('progress:activeDay', { date: label }) : label}
        className={`my-0.5 size-9 items-center justify-center self-center rounded-full border ${border} ${isActive ? 'bg-accent' : ''}`}
      >
        <Text
          variant="caption"
          tone={isActive ? 'onAccent' : 'muted'}
          isNumeric
          maxFontSizeMultiplier={1.4}
          className={isActive ? 'font-bold' : ''}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    )
  }

  return (
    <Section
      title={t('progress:activity')}
      footnote={t('progress:activeDayCount', { count: activeCount })}
    >
      <Card isPadded={false} className="px-2 pb-3 pt-1">
        <MonthCalendar
          monthDate={monthDate}
          onChangeMonth={setMonthDate}
          hasPrevious={hasActivityBeforeMonth(activeDays, monthDate)}
          hasNext={dates.at(-1) < today}
          renderDay={renderDay}
        />
      </Card>
    </Section>
  )
}
