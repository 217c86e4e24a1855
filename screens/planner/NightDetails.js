import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import Notice from '../../components/Notice.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import SegmentedControl from '../../components/SegmentedControl.js'
import { EQUIPMENT_TYPES, recommendTargets } from '../../domain/sky/recommendations.js'
import { useNow } from '../../state/clock.js'
import { useSettings } from '../../state/settings.js'
import { MINUTE_MS } from '../../utils/time.js'
import NightTimeline from './NightTimeline.js'
import PlanCard from './PlanCard.js'
import TargetRow from './TargetRow.js'
import { useNightTargets } from './useNightTargets.js'
import { useNightPlan, usePlanActions } from './usePlanActions.js'

const TARGET_UPDATE_INTERVAL_MS = 15 * MINUTE_MS

/** The timeline, plan and recommended targets of `night`, a result of `useSelectedNight`. */
export default function NightDetails({ night }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings, updateSettings } = useSettings()
  const { conditions, params } = night
  const { openPlan, startNewPlan } = usePlanActions()
  const { plan, togglePlanTarget } = useNightPlan(conditions, night.siteName)
  const nowMs = useNow(TARGET_UPDATE_INTERVAL_MS)
  const canPlan = night.nightDate >= night.tonightDate
  // During the night, a target that has already set is no longer offered.
  const remainingTargets = useNightTargets(conditions).filter(
    ({ visibility }) => !canPlan || visibility?.intervals.some(({ endMs }) => endMs > nowMs)
  )
  const targets = recommendTargets(remainingTargets, conditions, settings.equipment)

  return (
    <>
      <NightTimeline
        conditions={conditions}
        targets={targets.filter(({ type }) => type !== 'messier')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow basis-36"
          variant="secondary"
          icon="compass-outline"
          label={t('planner:chart.title')}
          onPress={() => navigation.navigate('SkyChart', { ...params, planId: plan?.id })}
        />
        {plan && (
          <Button
            className="grow basis-36"
            label={t('planner:openPlan')}
            onPress={() => openPlan(plan)}
          />
        )}
        {!plan && canPlan && (
          <Button
            className="grow basis-36"
            label={t('planner:planNight')}
            onPress={() => startNewPlan(params)}
          />
        )}
      </View>
      <Section
        title={t('planner:targets.title')}
        footnote={targets.length > 0 && t('planner:targets.footnote')}
      >
        <SegmentedControl
          label={t('planner:targets.equipment')}
          options={EQUIPMENT_TYPES.map((value) => ({ value, label: t(`sky:equipment.${value}`) }))}
          value={settings.equipment}
          onChange={(equipment) => updateSettings({ equipment })}
        />
        {targets.length === 0 ? (
          <Notice icon="sunny-outline" tone="secondary" message={t('planner:targets.empty')} />
        ) : (
          <RowGroup>
            {targets.map((target) => (
              <TargetRow
                key={target.id}
                target={target}
                timeZone={night.timeZone}
                isPlanned={plan?.targets.includes(target.id)}
                onToggle={canPlan ? togglePlanTarget : undefined}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {plan && (
        <Section title={t('planner:yourPlan')}>
          <PlanCard plan={plan} />
        </Section>
      )}
    </>
  )
}
