import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import IconButton from '../../components/IconButton.js'
import { FIRST_APOD_DATE } from '../../contracts/apod.js'
import { FREE_ARCHIVE_DAY_COUNT } from '../../domain/access.js'
import { useAccess } from '../../state/access.js'
import { useClock } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import { useServices } from '../../state/services.js'
import { addDays } from '../../utils/calendar.js'

/** Steps or jumps from `date` to another date up to `maxDate`. A Pro date opens the Paywall. */
export default function ArchiveBar({ date, maxDate, onChangeDate }) {
  const { t } = useTranslation()
  const { DateTimePicker } = useServices()
  const { formatDate } = useLocale()
  const { today } = useClock()
  const { isLocked, openItem } = useAccess()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const minDate = isLocked('archiveDate', { date: FIRST_APOD_DATE, today })
    ? addDays(today, -FREE_ARCHIVE_DAY_COUNT)
    : FIRST_APOD_DATE

  function openDate(nextDate) {
    setIsPickerOpen(false)
    openItem('archiveDate', { date: nextDate, today }, () => onChangeDate(nextDate))
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="arrow-back"
        label={t('dailyImage:previousDay')}
        disabled={date <= FIRST_APOD_DATE}
        onPress={() => openDate(addDays(date, -1))}
      />
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={formatDate(date, 'long')}
        accessibilityHint={t('dailyImage:chooseDate')}
        className="flex-1"
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        icon="arrow-forward"
        label={t('dailyImage:nextDay')}
        disabled={date >= maxDate}
        onPress={() => openDate(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('dailyImage:chooseDate')}
          value={date < minDate ? minDate : date}
          minimumDate={minDate}
          maximumDate={maxDate}
          onConfirm={openDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  )
}
