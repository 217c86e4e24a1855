import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import AlertButton from '../../components/AlertButton.js'
import Button from '../../components/Button.js'
import Card from '../../components/Card.js'
import IconButton from '../../components/IconButton.js'
import NotFoundScreen from '../../components/NotFoundScreen.js'
import Notice from '../../components/Notice.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Screen from '../../components/Screen.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import { getPlanLocation, getPlanNightDate } from '../../domain/plans/plans.js'
import { selectTargets } from '../../domain/sky/targets.js'
import { useCoordinateFormatter } from '../../state/location.js'
import { useNightConditions } from '../../state/night.js'
import { usePlans } from '../../state/plans.js'
import NightSummary from './NightSummary.js'
import NightTimeline from './NightTimeline.js'
import TargetRow from './TargetRow.js'
import { useNightTargets } from './useNightTargets.js'
import { usePlanActions } from './usePlanActions.js'
import { usePlanStartText } from './usePlanStartText.js'

function PlanDetails({ plan, onDelete }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { editPlan } = usePlanActions()
  const formatCoordinates = useCoordinateFormatter()
  const startText = usePlanStartText(plan)
  const date = getPlanNightDate(plan)
  const location = getPlanLocation(plan)
  const conditions = useNightConditions(date, location)
  const targets = selectTargets(useNightTargets(conditions), plan.targets)

  function openChart() {
    navigation.navigate('SkyChart', { date, site: { name: plan.site, location }, planId: plan.id })
  }

  return (
    <Screen
      title={plan.site}
      overline={startText}
      actions={
        <>
          <AlertButton kind="plan" id={plan.id} />
          <IconButton
            icon="create-outline"
            label={t('sessions:edit')}
            onPress={() => editPlan(plan)}
          />
        </>
      }
    >
      <NightSummary conditions={conditions} />
      <Section title={t('sessions:fields.targets')}>
        {targets.length === 0 ? (
          <Notice icon="telescope-outline" tone="secondary" message={t('sessions:noTargets')} />
        ) : (
          <RowGroup>
            {targets.map((target) => (
              <TargetRow key={target.id} target={target} timeZone={plan.timeZone} />
            ))}
          </RowGroup>
        )}
      </Section>
      <NightTimeline conditions={conditions} targets={targets} />
      <Button icon="compass-outline" label={t('planner:chart.title')} onPress={openChart} />
      {plan.notes !== '' && (
        <Section title={t('sessions:fields.notes')}>
          <Card>
            <Text selectable>{plan.notes}</Text>
          </Card>
        </Section>
      )}
      <RowGroup>
        <Row icon="location-outline" title={plan.site} subtitle={formatCoordinates(location, 4)} />
      </RowGroup>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('sessions:delete')}
        onPress={onDelete}
      />
    </Screen>
  )
}

export default function SessionScreen({ navigation, route }) {
  const { deletePlanWithUndo } = usePlanActions()
  // The deleted plan stays on screen during the closing transition.
  const [deletedPlan, setDeletedPlan] = useState(null)
  const plan = usePlans().plans.find(({ id }) => id === route.params.planId) ?? deletedPlan

  function deleteAndClose() {
    setDeletedPlan(plan)
    deletePlanWithUndo(plan)
    navigation.goBack()
  }

  return plan ? <PlanDetails plan={plan} onDelete={deleteAndClose} /> : <NotFoundScreen />
}
