import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import IconButton from '../../components/IconButton.js'
import Screen, { SCROLL_PROPS } from '../../components/Screen.js'
import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import { partitionPlans } from '../../domain/plans/plans.js'
import { useNow } from '../../state/clock.js'
import { usePlans } from '../../state/plans.js'
import { MINUTE_MS } from '../../utils/time.js'
import PlanCard from './PlanCard.js'
import { usePlanActions } from './usePlanActions.js'

// Every time zone reaches noon, when a night ends, on a quarter of an hour.
const REGROUP_INTERVAL_MS = 15 * MINUTE_MS

function listItems(plans, nowMs) {
  return Object.entries(partitionPlans(plans, nowMs))
    .filter(([, groupPlans]) => groupPlans.length > 0)
    .flatMap(([groupName, groupPlans]) => [
      { key: groupName },
      ...groupPlans.map((plan) => ({ key: `plan:${plan.id}`, plan })),
    ])
}

export default function SessionsScreen() {
  const { t } = useTranslation()
  const { plans } = usePlans()
  const { startNewPlan } = usePlanActions()
  const nowMs = useNow(REGROUP_INTERVAL_MS)
  const items = useMemo(() => listItems(plans, nowMs), [plans, nowMs])
  const newPlanAction = { label: t('sessions:new'), onPress: () => startNewPlan() }

  function renderItem({ item }) {
    if (item.plan) return <PlanCard plan={item.plan} />
    return (
      <Text variant="label" role="heading" className="mt-2">
        {t(`sessions:groups.${item.key}`)}
      </Text>
    )
  }

  return (
    <Screen
      title={t('sessions:title')}
      isScrollable={false}
      actions={plans.length > 0 && <IconButton icon="add" tone="accentText" {...newPlanAction} />}
    >
      <FlatList
        initialNumToRender={5}
        {...SCROLL_PROPS}
        data={items}
        renderItem={renderItem}
        windowSize={7}
        ListEmptyComponent={
          <StateMessage
            icon="telescope-outline"
            title={t('sessions:empty.title')}
            message={t('sessions:empty.message')}
            action={newPlanAction}
          />
        }
      />
    </Screen>
  )
}
