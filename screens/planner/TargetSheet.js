import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../../components/Button.js'
import RowGroup from '../../components/RowGroup.js'
import SearchField from '../../components/SearchField.js'
import Sheet from '../../components/Sheet.js'
import Text from '../../components/Text.js'
import { TARGET_MAX_LENGTH } from '../../domain/plans/schema.js'
import { recommendTargets } from '../../domain/sky/recommendations.js'
import { useNightConditions } from '../../state/night.js'
import { useSettings } from '../../state/settings.js'
import { normalizeSearchText } from '../../utils/text.js'
import TargetRow from './TargetRow.js'
import { useNightTargets } from './useNightTargets.js'
import { useTargetName } from './useTargetName.js'

const MAX_MATCH_COUNT = 12

// Spaces are dropped, so that "M 31" finds "M31".
function toSearchKey(text) {
  return normalizeSearchText(text).replaceAll(' ', '')
}

/** The night's recommended targets, a search over all of them, and free text. */
export default function TargetSheet({ targetIds, nightDate, location, onToggle, onClose }) {
  const { t } = useTranslation()
  const { settings } = useSettings()
  const getTargetName = useTargetName()
  const conditions = useNightConditions(nightDate, location)
  const allTargets = useNightTargets(conditions)
  const [query, setQuery] = useState('')
  const customTarget = query.trim()

  function matchesQuery({ id, type, key }) {
    const names = [getTargetName(id), type === 'messier' ? `M${key}` : String(key)]
    return names.some((name) => toSearchKey(name).includes(toSearchKey(query)))
  }

  function addCustomTarget() {
    if (!targetIds.includes(customTarget)) onToggle(customTarget)
    onClose()
  }

  const targets = customTarget
    ? allTargets.filter(matchesQuery).slice(0, MAX_MATCH_COUNT)
    : recommendTargets(allTargets, conditions, settings.equipment)

  return (
    <Sheet title={t('sessions:form.addTargets')} onClose={onClose}>
      <SearchField
        label={t('sessions:form.searchTargets')}
        value={query}
        maxLength={TARGET_MAX_LENGTH}
        onChangeText={setQuery}
      />
      {!location && <Text tone="muted">{t('sessions:form.siteNeeded')}</Text>}
      {targets.length > 0 && (
        <RowGroup>
          {targets.map((target) => (
            <TargetRow
              key={target.id}
              target={target}
              timeZone={location.timeZone}
              isPlanned={targetIds.includes(target.id)}
              onToggle={onToggle}
            />
          ))}
        </RowGroup>
      )}
      {customTarget !== '' && (
        <Button
          variant="secondary"
          icon="add"
          label={t('sessions:form.addCustomTarget', { name: customTarget })}
          onPress={addCustomTarget}
        />
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  )
}
