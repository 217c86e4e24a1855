import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Icon from '../../components/Icon.js'
import MonthCalendar from '../../components/MonthCalendar.js'
import MoonPhase from '../../components/MoonPhase.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'
import { useIsPastFirstFrame } from '../../components/useIsPastFirstFrame.js'
import { getNightMoonPhase } from '../../domain/sky/conditions.js'
import { getMoonPhase } from '../../domain/sky/moonPhase.js'
import { listMonthEvents } from '../../domain/sky/skyCalendar.js'
import { useLocale } from '../../state/language.js'
import { capitalize } from '../../utils/formatters.js'
import { TARGET_STYLES } from './targetStyles.js'
import TimeZoneNote from './TimeZoneNote.js'
import { FIRST_NIGHT_DATE, LAST_NIGHT_DATE, useSelectedNight } from './useSelectedNight.js'

const EVENT_TYPES = {
  phase: { getNameKey: (name) => `sky:phases.${name}` },
  shower: { getNameKey: (name) => `sky:showers.${name}`, ...TARGET_STYLES.shower },
  lunarEclipse: {
    getNameKey: (name) => `sky:lunarEclipses.${name}`,
    icon: 'contrast',
    tone: 'warning',
  },
  solarEclipse: {
    getNameKey: (name) => `sky:solarEclipses.${name}`,
    icon: 'sunny',
    tone: 'warning',
  },
}

function getEventNameKey({ type, name }) {
  return EVENT_TYPES[type].getNameKey(name)
}

function DayCell({ date, events, night, onSelect }) {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const phase = getNightMoonPhase(date, night.timeZone)
  const isSelected = date === night.nightDate
  const marker = events.map(({ type }) => EVENT_TYPES[type]).find(({ icon }) => icon)
  const nameKeys = new Set([`sky:phases.${phase.name}`, ...events.map(getEventNameKey)])
  const dayTone = date < night.tonightDate ? 'muted' : 'primary'
  return (
    <Touchable
      aria-label={[formatDate(date, 'full'), ...[...nameKeys].map((key) => t(key))].join(', ')}
      onPress={() => onSelect(date)}
      className={`items-center gap-1 rounded-chip border py-1.5 ${isSelected ? 'border-accent-text bg-accent-text/10' : 'border-transparent'}`}
    >
      <Text
        variant="caption"
        tone={date === night.tonightDate ? 'accentText' : dayTone}
        isNumeric
        maxFontSizeMultiplier={1.4}
        className="font-semibold"
      >
        {Number(date.slice(8))}
      </Text>
      <MoonPhase phase={phase} latitude={night.location?.latitude} size={22} />
      {marker && (
        <View className="absolute right-0 top-0.5">
          <Icon name={marker.icon} size={12} tone={marker.tone} />
        </View>
      )}
    </Touchable>
  )
}

function EventRow({ event, night, onSelect }) {
  const { t } = useTranslation()
  const { formatDate, formatDay, formatTime } = useLocale()
  const { type, timeMs, isVisible } = event
  const { icon, tone } = EVENT_TYPES[type]
  const timeText =
    type === 'shower'
      ? t('planner:calendar.showerPeak', { date: formatDate(event.date, 'short') })
      : `${formatDay(timeMs, 'short', night.timeZone)}, ${formatTime(timeMs, night.timeZone)}`
  const visibilityText =
    typeof isVisible === 'boolean' && t(`planner:calendar.visibility.${isVisible ? type : 'none'}`)
  return (
    <Row
      leading={
        icon ? (
          <Icon name={icon} size={22} tone={tone} />
        ) : (
          <MoonPhase phase={getMoonPhase(timeMs)} latitude={night.location?.latitude} size={22} />
        )
      }
      title={t(getEventNameKey(event))}
      subtitle={[capitalize(timeText), visibilityText].filter(Boolean).join(' · ')}
      onPress={() => onSelect(event.date)}
    />
  )
}

export default function SkyCalendarScreen({ navigation }) {
  const { t } = useTranslation()
  const night = useSelectedNight()
  const { timeZone, conditions } = night
  const [monthDate, setMonthDate] = useState(night.nightDate)
  // The eclipse search is slow, so the grid appears first and its events follow.
  const isPastFirstFrame = useIsPastFirstFrame()
  const events = useMemo(
    () => (isPastFirstFrame ? listMonthEvents(monthDate, timeZone, conditions?.location) : []),
    [isPastFirstFrame, monthDate, timeZone, conditions]
  )
  const selectDate = (date) => navigation.popTo('Tonight', { ...night.params, date })

  return (
    <Screen title={t('planner:calendar.title')}>
      <Card isPadded={false} className="p-1.5">
        <MonthCalendar
          monthDate={monthDate}
          onChangeMonth={setMonthDate}
          hasPrevious={monthDate.slice(0, 7) > FIRST_NIGHT_DATE.slice(0, 7)}
          hasNext={monthDate.slice(0, 7) < LAST_NIGHT_DATE.slice(0, 7)}
          renderDay={(date) => (
            <DayCell
              date={date}
              events={events.filter((event) => event.date === date)}
              night={night}
              onSelect={selectDate}
            />
          )}
        />
      </Card>
      {events.length > 0 && (
        <Section title={t('planner:calendar.events')}>
          <TimeZoneNote timeZone={timeZone} timeMs={events[0].timeMs} />
          <RowGroup>
            {events.map((event) => (
              <EventRow key={event.timeMs} event={event} night={night} onSelect={selectDate} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  )
}
