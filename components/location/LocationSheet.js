import { useTranslation } from 'react-i18next'

import { useLocationNameGetter } from '../../state/location.js'
import Sheet from '../Sheet.js'
import LocationPicker from './LocationPicker.js'

/** Calls `onSelect({ location, source, name })` and then `onClose()`. */
export default function LocationSheet({ initialLocation, onSelect, onClose }) {
  const { t } = useTranslation()
  const getLocationName = useLocationNameGetter()

  function selectLocation(location, source) {
    onSelect({ location, source, name: getLocationName(location) })
    onClose()
  }

  return (
    <Sheet title={t('location:title')} onClose={onClose}>
      <LocationPicker initialLocation={initialLocation} onSelect={selectLocation} />
    </Sheet>
  )
}
