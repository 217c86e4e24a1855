import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import Field from '../../components/Field.js'
import Icon from '../../components/Icon.js'
import Text from '../../components/Text.js'
import Touchable from '../../components/Touchable.js'
import { toggleTarget } from '../../domain/plans/plans.js'
import TargetSheet from './TargetSheet.js'
import { useTargetName } from './useTargetName.js'

/** The chosen `targetIds` as removable chips. `location` is `null` while the site is invalid. */
export default function TargetsField({ targetIds, nightDate, location, error, onChange }) {
  const { t } = useTranslation()
  const getTargetName = useTargetName()
  const [isChoosing, setIsChoosing] = useState(false)
  const toggleTargetId = (targetId) => onChange(toggleTarget(targetIds, targetId))
  return (
    <Field label={t('sessions:fields.targets')} error={error}>
      {targetIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-1">
          {targetIds.map((targetId) => (
            <Touchable
              key={targetId}
              aria-label={t('planner:targets.remove', { name: getTargetName(targetId) })}
              onPress={() => toggleTargetId(targetId)}
              className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-chip border border-accent-text/35 bg-accent-text/10 px-3"
            >
              <Text tone="accentText" className="shrink font-medium">
                {getTargetName(targetId)}
              </Text>
              <Icon name="close" size={16} tone="accentText" />
            </Touchable>
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('sessions:form.addTargets')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <TargetSheet
          targetIds={targetIds}
          nightDate={nightDate}
          location={location}
          onToggle={toggleTargetId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  )
}
