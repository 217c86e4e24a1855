import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import SegmentedControl from '../SegmentedControl.js'
import CitySearch from './CitySearch.js'
import CoordinateForm from './CoordinateForm.js'
import DeviceLocationButton from './DeviceLocationButton.js'
import { useDeviceLocation } from './useDeviceLocation.js'

const METHODS = ['city', 'coordinates']

/** Device location, city search and coordinates. Calls `onSelect(location, source)`. */
export default function LocationPicker({ initialLocation, initialMethod, onSelect }) {
  const { t } = useTranslation()
  const device = useDeviceLocation((location) => onSelect(location, 'device'))
  const [chosenMethod, setChosenMethod] = useState(initialMethod)
  const method = chosenMethod ?? (device.status === 'denied' ? 'coordinates' : 'city')

  function selectManualLocation(location) {
    device.cancelRequest()
    onSelect(location, 'manual')
  }

  return (
    <>
      <DeviceLocationButton {...device} />
      <SegmentedControl
        label={t('location:method')}
        value={method}
        onChange={setChosenMethod}
        options={METHODS.map((value) => ({ value, label: t(`location:methods.${value}`) }))}
      />
      {method === 'city' ? (
        <CitySearch onSelect={selectManualLocation} />
      ) : (
        <CoordinateForm initialLocation={initialLocation} onSubmit={selectManualLocation} />
      )}
    </>
  )
}
