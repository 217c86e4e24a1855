import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../../components/Button.js'
import Sheet from '../../components/Sheet.js'
import TextField from '../../components/TextField.js'
import { localDateSchema, localTimeSchema } from '../../utils/schemas.js'

const MODES = {
  date: { label: 'YYYY-MM-DD', schema: localDateSchema },
  time: { label: 'HH:mm', schema: localTimeSchema },
}

/** A text box with the props of `NativeDateTimePicker`, for the browser and for tests. */
export default function FakeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation()
  const [text, setText] = useState(value)
  const { label, schema } = MODES[mode]
  const isInRange = text >= (minimumDate ?? text) && text <= (maximumDate ?? text)
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextField label={label} value={text} onChangeText={setText} />
      <Button
        label={t('common:done')}
        disabled={!schema.safeParse(text).success || !isInRange}
        onPress={() => onConfirm(text)}
      />
    </Sheet>
  )
}
