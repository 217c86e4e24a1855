import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useToast } from '../../components/Toast.js'
import { createDefaultPlanFields } from '../../domain/plans/defaults.js'
import { findNightPlan, toggleTarget } from '../../domain/plans/plans.js'
import { MAX_PLAN_COUNT, MAX_TARGET_COUNT } from '../../domain/plans/schema.js'
import { useClock } from '../../state/clock.js'
import { usePlans } from '../../state/plans.js'
import { useTargetName } from './useTargetName.js'

function useWarningToast() {
  const showToast = useToast()
  return (message) => showToast({ message, icon: 'alert-circle', tone: 'warning' })
}

/** Returns a function that is true if another plan fits, and otherwise tells the user. */
function usePlanCapacityCheck() {
  const { t } = useTranslation()
  const showWarning = useWarningToast()
  const { plans } = usePlans()
  return () => {
    const hasCapacity = plans.length < MAX_PLAN_COUNT
    if (!hasCapacity) showWarning(t('sessions:limitReached', { max: MAX_PLAN_COUNT }))
    return hasCapacity
  }
}

export function usePlanActions() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const checkPlanCapacity = usePlanCapacityCheck()
  const { deletePlan, restorePlan } = usePlans()
  return {
    openPlan: (plan) => navigation.navigate('Session', { planId: plan.id }),
    editPlan: (plan) => navigation.navigate('SessionForm', { planId: plan.id }),
    /** `nightParams` are the `params` of `useSelectedNight`. */
    startNewPlan(nightParams) {
      if (checkPlanCapacity()) navigation.navigate('SessionForm', nightParams)
    },
    deletePlanWithUndo(plan) {
      deletePlan(plan.id)
      const action = { label: t('sessions:undo'), onPress: () => restorePlan(plan) }
      showToast({ message: t('sessions:deleted'), icon: 'trash-outline', action })
    },
  }
}

/** The `plan` for this night and site, and `togglePlanTarget`, which creates the plan if needed. */
export function useNightPlan(conditions, siteName) {
  const { t } = useTranslation()
  const { getTimeMs } = useClock()
  const showToast = useToast()
  const showWarning = useWarningToast()
  const getTargetName = useTargetName()
  const checkPlanCapacity = usePlanCapacityCheck()
  const { openPlan } = usePlanActions()
  const { plans, createPlan, updatePlan } = usePlans()
  const plan = findNightPlan(plans, conditions.localDate, conditions.location)

  function createPlanWithTarget(targetId) {
    if (!checkPlanCapacity()) return
    const fields = createDefaultPlanFields(conditions, siteName, getTimeMs())
    const newPlan = createPlan({ ...fields, targets: [targetId] })
    showToast({
      message: t('planner:targets.added', { name: getTargetName(targetId) }),
      action: { label: t('planner:targets.viewPlan'), onPress: () => openPlan(newPlan) },
    })
  }

  function togglePlanTarget(targetId) {
    if (!plan) return createPlanWithTarget(targetId)
    const targets = toggleTarget(plan.targets, targetId)
    if (targets.length <= MAX_TARGET_COUNT) updatePlan(plan, { targets })
    else showWarning(t('sessions:errors.tooMany', { max: MAX_TARGET_COUNT }))
  }

  return { plan, togglePlanTarget }
}
