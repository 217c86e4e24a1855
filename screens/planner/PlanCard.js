import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import Card from '../../components/Card.js'
import IconButton from '../../components/IconButton.js'
import MoonPhase from '../../components/MoonPhase.js'
import Text from '../../components/Text.js'
import { getPlanStartMs } from '../../domain/plans/plans.js'
import { getMoonPhase } from '../../domain/sky/moonPhase.js'
import { usePlanActions } from './usePlanActions.js'
import { usePlanStartText } from './usePlanStartText.js'
import { useTargetName } from './useTargetName.js'

export default function PlanCard({ plan }) {
  const { t } = useTranslation()
  const getTargetName = useTargetName()
  const startText = usePlanStartText(plan)
  const { openPlan, editPlan, deletePlanWithUndo } = usePlanActions()
  const { site, targets, notes } = plan
  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        onPress={() => openPlan(plan)}
        className="gap-2 p-4 active:bg-raised"
      >
        <View className="flex-row items-center gap-3 pr-[76px]">
          <MoonPhase phase={getMoonPhase(getPlanStartMs(plan))} latitude={plan.lat} size={32} />
          <View className="flex-1 gap-0.5">
            <Text variant="heading" numberOfLines={2}>
              {site}
            </Text>
            <Text variant="caption" tone="accentText">
              {startText}
            </Text>
          </View>
        </View>
        {targets.length > 0 && (
          <Text tone="secondary" numberOfLines={2}>
            {targets.map(getTargetName).join(' · ')}
          </Text>
        )}
        {notes !== '' && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {notes}
          </Text>
        )}
      </Pressable>
      <View className="absolute right-1 top-3.5 flex-row">
        <IconButton
          isPlain
          icon="create-outline"
          tone="secondary"
          label={t('sessions:editNamed', { site })}
          onPress={() => editPlan(plan)}
        />
        <IconButton
          isPlain
          icon="trash-outline"
          tone="secondary"
          label={t('sessions:deleteNamed', { site })}
          onPress={() => deletePlanWithUndo(plan)}
        />
      </View>
    </Card>
  )
}
