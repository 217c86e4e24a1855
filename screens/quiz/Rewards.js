import { useTranslation } from 'react-i18next'

import { describeBadge, describeMission } from '../../components/achievementText.js'
import BadgeEmblem from '../../components/BadgeEmblem.js'
import Card from '../../components/Card.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import Text from '../../components/Text.js'
import { listNewAchievements } from '../../domain/progress/achievements.js'
import { getRank } from '../../domain/progress/rank.js'
import { useAccess } from '../../state/access.js'

/** The rank, badges and missions gained between two states of progress. */
export default function Rewards({ before, after }) {
  const { t } = useTranslation()
  const { isLocked } = useAccess()
  const rankId = getRank(after.xp).id
  const { badges, missions } = listNewAchievements(before, after)
  const rows = [
    ...badges.map((badge) => (
      <Row
        key={badge.id}
        leading={<BadgeEmblem badge={badge} size={48} />}
        title={t(`progress:badges.${badge.id}`)}
        subtitle={describeBadge(t, badge)}
      />
    )),
    ...missions
      .filter((mission) => !isLocked('mission', mission))
      .map((mission) => (
        <Row
          key={mission.id}
          icon="flag"
          title={describeMission(t, mission)}
          subtitle={t('progress:missionComplete')}
        />
      )),
  ]
  return (
    <>
      {rankId !== getRank(before.xp).id && (
        <Card accessible className="items-center gap-1">
          <Text variant="label" tone="warning">
            {t('quiz:result.newRank')}
          </Text>
          <Text variant="display">{t(`progress:ranks.${rankId}`)}</Text>
        </Card>
      )}
      {rows.length > 0 && (
        <Section title={t('quiz:result.unlocked')}>
          <RowGroup>{rows}</RowGroup>
        </Section>
      )}
    </>
  )
}
