import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  createCoordinateInputs,
  readCoordinateInputs,
} from '../../domain/location/coordinateInput.js'
import { createLocation } from '../../domain/location/location.js'
import Button from '../Button.js'
import Text from '../Text.js'
import CoordinateFields from './CoordinateFields.js'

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
      <CoordinateFields inputs={inputs} showsErrors={showsErrors} onChange={setInputs} />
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
