import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../../components/Button.js'
import CoordinateFields from '../../components/location/CoordinateFields.js'
import TextField from '../../components/TextField.js'
import { createCoordinateInputs } from '../../domain/location/coordinateInput.js'
import SiteSheet from './SiteSheet.js'

/** The site name and coordinates of `draft`. `onChange` receives the changed properties. */
export default function SiteFields({ draft, siteError, showsErrors, onChange }) {
  const { t } = useTranslation()
  const [isChoosingSite, setIsChoosingSite] = useState(false)
  const changeInputs = (coordinateInputs) => onChange({ coordinateInputs, timeZone: undefined })

  function selectSite({ name, location }) {
    const coordinateInputs = createCoordinateInputs(location)
    onChange({ site: name, coordinateInputs, timeZone: location.timeZone })
  }

  return (
    <>
      <TextField
        label={t('sessions:fields.site')}
        placeholder={t('sessions:form.sitePlaceholder')}
        value={draft.site}
        error={siteError}
        returnKeyType="done"
        onChangeText={(site) => onChange({ site })}
      />
      <CoordinateFields
        inputs={draft.coordinateInputs}
        showsErrors={showsErrors}
        onChange={changeInputs}
      />
      <Button
        variant="secondary"
        icon="location-outline"
        label={t('sessions:form.chooseSite')}
        onPress={() => setIsChoosingSite(true)}
      />
      {isChoosingSite && (
        <SiteSheet onSelect={selectSite} onClose={() => setIsChoosingSite(false)} />
      )}
    </>
  )
}
