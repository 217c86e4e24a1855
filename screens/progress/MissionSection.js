import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { describeMission } from '../../components/achievementText.js'
import Icon from '../../components/Icon.js'
import Notice from '../../components/Notice.js'
import ProChip from '../../components/ProChip.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import Sheet from '../../components/Sheet.js'
import Text from '../../components/Text.js'
import { measureMission, MISSIONS } from '../../domain/progress/missions.js'
import { useAccess } from '../../state/access.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import Meter from './Meter.js'

function useMissionStatus(mission) {
  const { t } = useTranslation()
  const { formatPercent } = useLocale()
  const { progress: savedProgress, metrics } = useProgress()
  const { type, target, minimumAnswerCount } = mission
  const completedAt = savedProgress.missions[mission.id]?.completedAt
  const { progress, fraction } = measureMission(mission, metrics)

  function describeProgress() {
    if (type !== 'accuracy') return t('progress:outOf', { value: progress, total: target })
    if (metrics.answerCount >= minimumAnswerCount) return formatPercent(progress / 100)
    return t('progress:answerCount', { value: metrics.answerCount, total: minimumAnswerCount })
  }

  if (completedAt) return { completedAt, value: t('progress:complete'), fraction: 1 }
  return { value: describeProgress(), fraction }
}

function MissionSheet({ mission, onClose }) {
  const { t } = useTranslation()
  const { formatDay } = useLocale()
  const { completedAt, value, fraction } = useMissionStatus(mission)
  return (
    <Sheet title={describeMission(t, mission)} onClose={onClose}>
      <Text tone="secondary">
        {t(`progress:missionRules.${mission.type}`, { minimum: mission.minimumAnswerCount })}
      </Text>
      {completedAt ? (
        <Notice
          icon="flag"
          tone="accentText"
          message={t('progress:completedOn', { date: formatDay(Date.parse(completedAt), 'long') })}
        />
      ) : (
        <Meter title={t('progress:soFar')} value={value} fraction={fraction} />
      )}
    </Sheet>
  )
}

function MissionRow({ mission, isLocked, onPress }) {
  const { t } = useTranslation()
  const { completedAt, value, fraction } = useMissionStatus(mission)
  const completeMarker = completedAt && <Icon name="checkmark-circle" tone="accentText" />
  return (
    <Pressable role="button" className="px-4 py-3 active:bg-raised" onPress={onPress}>
      <Meter
        title={describeMission(t, mission)}
        value={isLocked ? null : value}
        fraction={fraction}
        isMuted={isLocked}
        marker={isLocked ? <ProChip /> : completeMarker}
      />
    </Pressable>
  )
}

export default function MissionSection() {
  const { t } = useTranslation()
  const { isLocked, openItem } = useAccess()
  const [openMission, setOpenMission] = useState(null)
  return (
    <Section title={t('progress:missions')}>
      <RowGroup>
        {MISSIONS.map((mission) => (
          <MissionRow
            key={mission.id}
            mission={mission}
            isLocked={isLocked('mission', mission)}
            onPress={() => openItem('mission', mission, () => setOpenMission(mission))}
          />
        ))}
      </RowGroup>
      {openMission && <MissionSheet mission={openMission} onClose={() => setOpenMission(null)} />}
    </Section>
  )
}
