import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import Button from '../../components/Button.js'
import Deferred from '../../components/Deferred.js'
import IconButton from '../../components/IconButton.js'
import LocationPrompt from '../../components/location/LocationPrompt.js'
import NightModeButton from '../../components/NightModeButton.js'
import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { getNightMoonPhase } from '../../domain/sky/conditions.js'
import { useLocale } from '../../state/language.js'
import { countDaysBetween } from '../../utils/calendar.js'
import { capitalize } from '../../utils/formatters.js'
import MoonSummary from './MoonSummary.js'
import NightDetails from './NightDetails.js'
import NightStrip from './NightStrip.js'
import NightSummary from './NightSummary.js'
import ShortcutBar from './ShortcutBar.js'
import { useSelectedNight } from './useSelectedNight.js'

const DAYS_PER_WEEK = 7
// In less width, "Wednesday night" wraps and pushes the strip down.
const FULL_TITLE_MINIMUM_WIDTH = 390

function isInComingWeek({ nightDate, tonightDate }) {
  const dayCount = countDaysBetween(tonightDate, nightDate)
  return dayCount >= 0 && dayCount < DAYS_PER_WEEK
}

function useHeadings(night) {
  const { nightDate, tonightDate } = night
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const { width, fontScale } = useWindowDimensions()
  const weekday = formatDate(nightDate, 'weekday')
  const hasRoom = width / fontScale >= FULL_TITLE_MINIMUM_WIDTH
  const weekdayTitle = capitalize(hasRoom ? t('planner:weekdayNight', { weekday }) : weekday)
  return {
    title: nightDate === tonightDate ? t('planner:tonight') : weekdayTitle,
    overline: formatDate(nightDate, isInComingWeek(night) ? 'full' : 'long'),
  }
}

function MoonWithoutLocation({ night }) {
  const { t } = useTranslation()
  const phase = getNightMoonPhase(night.nightDate, night.timeZone)
  return (
    <>
      <MoonSummary phase={phase}>
        <Text variant="caption" tone="muted">
          {t('sky:moonAge', { count: Math.floor(phase.ageDays) })}
        </Text>
      </MoonSummary>
      <LocationPrompt message={t('planner:prompt.message')} />
    </>
  )
}

export default function TonightScreen({ navigation }) {
  const { t } = useTranslation()
  const night = useSelectedNight()
  const { conditions, tonightDate } = night
  const headings = useHeadings(night)
  // Without a `date`, the screen follows tonight across the change of day.
  const selectDate = useCallback(
    (date) => navigation.setParams({ date: date === tonightDate ? undefined : date }),
    [navigation, tonightDate]
  )

  const actions = (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('planner:calendar.title')}
        onPress={() => navigation.navigate('SkyCalendar', night.params)}
      />
      <NightModeButton />
    </>
  )

  const returnButton = !isInComingWeek(night) && (
    <Button
      variant="plain"
      icon="return-up-back"
      label={t('planner:backToTonight')}
      onPress={() => selectDate(tonightDate)}
    />
  )

  return (
    <Screen isTopLevel {...headings} actions={actions}>
      {conditions ? (
        <>
          <ShortcutBar night={night} />
          <NightStrip
            tonightDate={tonightDate}
            selectedDate={night.nightDate}
            location={conditions.location}
            onSelect={selectDate}
          />
          {returnButton}
          <NightSummary conditions={conditions} />
          <Deferred skeletonHeight="h-52">
            <NightDetails night={night} />
          </Deferred>
        </>
      ) : (
        <>
          {returnButton}
          <MoonWithoutLocation night={night} />
          <ShortcutBar night={night} />
        </>
      )}
    </Screen>
  )
}
