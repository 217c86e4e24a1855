import { useState } from 'react'
import { Keyboard } from 'react-native'

import Field from '../../components/Field.js'
import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'
import { useLocale } from '../../state/language.js'
import { useServices } from '../../state/services.js'

/** A field that opens the platform's picker. `pickerProps` are those of `NativeDateTimePicker`. */
export default function DateTimeField({ label, error, onChange, ...pickerProps }) {
  const { DateTimePicker } = useServices()
  const { formatDate, formatLocalTime } = useLocale()
  const [isOpen, setIsOpen] = useState(false)
  const { mode, value } = pickerProps
  const valueText = mode === 'date' ? formatDate(value, 'medium') : formatLocalTime(value)

  function openPicker() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function confirmValue(nextValue) {
    setIsOpen(false)
    onChange(nextValue)
  }

  return (
    <Field
      label={label}
      error={error}
      className={mode === 'date' ? 'grow basis-40' : 'grow basis-28'}
    >
      <Touchable
        aria-label={`${label}, ${valueText}`}
        pressedScale={0.98}
        onPress={openPicker}
        className={`min-h-12 flex-row items-center gap-2 rounded-button border bg-panel px-3 py-2 ${error ? 'border-error' : 'border-primary/15'}`}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} tone="muted" />
        <Text className="flex-1">{valueText}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  )
}
