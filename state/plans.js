import { useMemo } from 'react'

import { createStateContext } from './createStateContext.js'
import { plansRecord } from './records/plansRecord.js'
import { useServices } from './services.js'
import { useRecord } from './storage.js'

function createActions({ clock, device }, updatePlans) {
  const getTimestamp = () => new Date(clock.getTimeMs()).toISOString()
  const omitPlan = (plans, planId) => plans.filter(({ id }) => id !== planId)
  const savePlan = (plan) => updatePlans((plans) => [...omitPlan(plans, plan.id), plan])

  return {
    /** `fields` come from `validatePlanFields`. Returns the saved plan. */
    createPlan(fields) {
      const createdAt = getTimestamp()
      const plan = { ...fields, id: device.createId(), createdAt, updatedAt: createdAt }
      savePlan(plan)
      return plan
    },
    updatePlan: (plan, changes) => savePlan({ ...plan, ...changes, updatedAt: getTimestamp() }),
    deletePlan: (planId) => updatePlans((plans) => omitPlan(plans, planId)),
    restorePlan: savePlan,
  }
}

/** `{ plans, createPlan, updatePlan, deletePlan, restorePlan }`; `plans` is unordered. */
export const [PlansProvider, usePlans] = createStateContext('Plans', function useValue() {
  const services = useServices()
  const [plans, updatePlans] = useRecord(plansRecord)
  const actions = useMemo(() => createActions(services, updatePlans), [services, updatePlans])
  return useMemo(() => ({ plans, ...actions }), [plans, actions])
})
