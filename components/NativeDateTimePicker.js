import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { useClock } from '../state/clock.js'
import { useLocale } from '../state/language.js'
import { getLocalDate, getLocalTime, getZonedTimeMs } from '../utils/timeZone.js'
import Button from './Button.js'
import Sheet from './Sheet.js'
import { useTheme } from './ThemeProvider.js'

// A date without a DST change in any zone, so that every wall-clock time exists.
const TIME_PICKER_DATE = '2024-01-15'

function AndroidPicker({ pickerProps, onConfirm, onCancel }) {
  const { uses24HourClock } = useLocale()
  const { mode } = pickerProps
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: uses24HourClock,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onCancel,
    })
  )
  useEffect(() => {
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])
  return null
}

function IosPicker({ title, pickerProps, onConfirm, onCancel }) {
  const { t } = useTranslation()
  const { locale } = useLocale()
  const { colors } = useTheme()
  const [date, setDate] = useState(pickerProps.value)
  return (
    <Sheet title={title} onClose={onCancel}>
      {/* Only the spinner takes a text colour, which night mode needs. */}
      <DateTimePicker
        {...pickerProps}
        value={date}
        display="spinner"
        themeVariant="dark"
        textColor={colors.primary}
        locale={locale}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, nextDate) => setDate(nextDate)}
      />
      <Button label={t('common:done')} onPress={() => onConfirm(date)} />
    </Sheet>
  )
}

/**
 * The platform's picker, open for as long as it is rendered. With `mode` "date", values are
 * `YYYY-MM-DD`; with "time", `HH:mm`. Screens get it from `useServices().DateTimePicker`.
 */
export default function NativeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { timeZone } = useClock()
  const createDate = (localDate, localTime) =>
    localDate && new Date(getZonedTimeMs(localDate, localTime, timeZone))
  const readValue = mode === 'date' ? getLocalDate : getLocalTime
  const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker
  return (
    <Picker
      title={title}
      pickerProps={{
        mode,
        value: mode === 'date' ? createDate(value, '12:00') : createDate(TIME_PICKER_DATE, value),
        minimumDate: createDate(minimumDate, '00:00'),
        maximumDate: createDate(maximumDate, '23:59'),
      }}
      onConfirm={(date) => onConfirm(readValue(date.getTime(), timeZone))}
      onCancel={onCancel}
    />
  )
}
