import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import LeaveConfirmation from '../../components/LeaveConfirmation.js'
import NotFoundScreen from '../../components/NotFoundScreen.js'
import Notice from '../../components/Notice.js'
import Screen from '../../components/Screen.js'
import { useToast } from '../../components/Toast.js'
import { createDefaultPlanFields } from '../../domain/plans/defaults.js'
import { createDraft, readDraft } from '../../domain/plans/draft.js'
import { getPlanLocation, getPlanNightDate, getPlanStartMs } from '../../domain/plans/plans.js'
import {
  countCharacters,
  MAX_TARGET_COUNT,
  NOTES_MAX_LENGTH,
  SITE_MAX_LENGTH,
} from '../../domain/plans/schema.js'
import { validatePlanFields } from '../../domain/plans/validation.js'
import { useClock, useNow } from '../../state/clock.js'
import { usePlans } from '../../state/plans.js'
import { getLocalDate } from '../../utils/timeZone.js'
import DateTimeField from './DateTimeField.js'
import NotesField from './NotesField.js'
import SiteFields from './SiteFields.js'
import TargetsField from './TargetsField.js'
import TimeZoneNote from './TimeZoneNote.js'
import { FIRST_NIGHT_DATE, LAST_NIGHT_DATE, useSelectedNight } from './useSelectedNight.js'

const FIELD_LIMITS = { site: SITE_MAX_LENGTH, notes: NOTES_MAX_LENGTH, targets: MAX_TARGET_COUNT }
const FIELDS_WITHOUT_SITE = { startTime: '21:00', site: '', targets: [], notes: '' }

/** Edits `plan`, or creates one when it is absent. */
function SessionForm({ plan, initialFields }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showToast = useToast()
  const clock = useClock()
  const nowMs = useNow()
  const { createPlan, updatePlan } = usePlans()
  const scrollRef = useRef(null)
  const [initialDraft] = useState(() => createDraft(initialFields))
  const [draft, setDraft] = useState(initialDraft)
  const [status, setStatus] = useState('editing')

  const input = readDraft(draft, clock.timeZone)
  const { fields, errorCodes } = validatePlanFields(input, { isNewPlan: !plan, nowMs })
  const showsErrors = status === 'rejected' && errorCodes !== undefined
  const hasUnsavedChanges =
    status !== 'saved' && JSON.stringify(draft) !== JSON.stringify(initialDraft)
  const changeDraft = (changes) => setDraft((current) => ({ ...current, ...changes }))

  // The screen closes only after a render has disabled LeaveConfirmation.
  useEffect(() => {
    if (status === 'saved') navigation.goBack()
  }, [status, navigation])

  function getErrorText(name) {
    const errorCode = errorCodes?.[name]
    if (!errorCode || (!showsErrors && errorCode === 'required')) return undefined
    const length = countCharacters(input[name])
    return t(`sessions:errors.${errorCode}`, { max: FIELD_LIMITS[name], length })
  }

  function savePlan() {
    if (errorCodes) {
      setStatus('rejected')
      if (errorCodes.date || errorCodes.site) scrollRef.current.scrollTo({ y: 0 })
      return
    }
    if (plan) updatePlan(plan, fields)
    else createPlan(fields)
    showToast({ message: t('sessions:saved') })
    setStatus('saved')
  }

  const footer = (
    <>
      {showsErrors && <Notice tone="error" message={t('sessions:errors.summary')} />}
      <Button label={t('sessions:save')} disabled={status === 'saved'} onPress={savePlan} />
    </>
  )

  return (
    <Screen
      title={plan ? t('sessions:edit') : t('sessions:new')}
      scrollRef={scrollRef}
      footer={footer}
    >
      <View className="flex-row flex-wrap gap-3">
        <DateTimeField
          mode="date"
          label={t('sessions:fields.date')}
          value={draft.date}
          error={getErrorText('date')}
          minimumDate={plan ? FIRST_NIGHT_DATE : getLocalDate(nowMs, input.timeZone)}
          maximumDate={LAST_NIGHT_DATE}
          onChange={(date) => changeDraft({ date })}
        />
        <DateTimeField
          mode="time"
          label={t('sessions:fields.startTime')}
          value={draft.startTime}
          onChange={(startTime) => changeDraft({ startTime })}
        />
      </View>
      <TimeZoneNote timeZone={input.timeZone} timeMs={getPlanStartMs(input)} />
      <SiteFields
        draft={draft}
        siteError={getErrorText('site')}
        showsErrors={showsErrors}
        onChange={changeDraft}
      />
      <TargetsField
        targetIds={draft.targets}
        nightDate={getPlanNightDate(draft)}
        location={input.lat === undefined ? null : getPlanLocation(input)}
        error={getErrorText('targets')}
        onChange={(targets) => changeDraft({ targets })}
      />
      <NotesField
        notes={draft.notes}
        error={getErrorText('notes')}
        scrollRef={scrollRef}
        onChange={(notes) => changeDraft({ notes })}
      />
      <LeaveConfirmation
        isEnabled={hasUnsavedChanges}
        title={t('sessions:discard.title')}
        message={t('sessions:discard.message')}
        confirmLabel={t('sessions:discard.confirm')}
        cancelLabel={t('sessions:discard.cancel')}
      />
    </Screen>
  )
}

function NewSessionForm() {
  const { getTimeMs } = useClock()
  const { conditions, siteName, nightDate } = useSelectedNight()
  const initialFields = conditions
    ? createDefaultPlanFields(conditions, siteName, getTimeMs())
    : { ...FIELDS_WITHOUT_SITE, date: nightDate }
  return <SessionForm initialFields={initialFields} />
}

export default function SessionFormScreen({ route }) {
  const planId = route.params?.planId
  const plan = usePlans().plans.find(({ id }) => id === planId)
  if (planId === undefined) return <NewSessionForm />
  return plan ? <SessionForm key={planId} plan={plan} initialFields={plan} /> : <NotFoundScreen />
}
