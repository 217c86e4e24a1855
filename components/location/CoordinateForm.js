import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  createCoordinateInputs,
  readCoordinateInputs,
  setInputText,
} from '../../domain/location/coordinateInput.js'
import { createLocation } from '../../domain/location/location.js'
import Button from '../Button.js'
import Text from '../Text.js'
import CoordinateField from './CoordinateField.js'

export default function CoordinateForm({ initialLocation, onSubmit }) {
  const { t } = useTranslation()
  const [inputs, setInputs] = useState(() => createCoordinateInputs(initialLocation))
  const [showsErrors, setShowsErrors] = useState(false)

  function submitCoordinates() {
    const coordinates = readCoordinateInputs(inputs)
    setShowsErrors(coordinates === null)
    if (coordinates) onSubmit(createLocation(coordinates))
  }

  return (
    <>
      {Object.entries(inputs).map(([axis, input]) => (
        <CoordinateField
          key={axis}
          axis={axis}
          input={input}
          showsError={showsErrors}
          onChangeText={(text) => setInputs(setInputText(inputs, axis, text))}
          onChange={(nextInput) => setInputs({ ...inputs, [axis]: nextInput })}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('location:pasteHint')}
      </Text>
      <Button
        variant="secondary"
        icon="checkmark"
        label={t('location:useCoordinates')}
        onPress={submitCoordinates}
      />
    </>
  )
}
