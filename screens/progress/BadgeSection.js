import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { describeBadge } from '../../components/achievementText.js'
import BadgeEmblem from '../../components/BadgeEmblem.js'
import Button from '../../components/Button.js'
import Chip from '../../components/Chip.js'
import Section from '../../components/Section.js'
import Sheet from '../../components/Sheet.js'
import Text from '../../components/Text.js'
import { MAX_CONTENT_WIDTH } from '../../components/theme.js'
import TileGrid from '../../components/TileGrid.js'
import Touchable from '../../components/Touchable.js'
import { BADGES } from '../../domain/progress/badges.js'
import { useLocale } from '../../state/language.js'
import { useProgress } from '../../state/progress.js'
import Meter from './Meter.js'

const MIN_CELL_WIDTH = 94
const COLLAPSED_ROW_COUNT = 2

function BadgeSheet({ badge, onClose }) {
  const { t } = useTranslation()
  const { formatDay } = useLocale()
  const { progress, metrics } = useProgress()
  const unlockedAt = progress.badges[badge.id]?.unlockedAt
  const value = metrics[badge.metric]
  return (
    <Sheet title={t(`progress:badges.${badge.id}`)} onClose={onClose}>
      <View className="items-center gap-3 pb-2">
        <BadgeEmblem badge={badge} isUnlocked={Boolean(unlockedAt)} size={128} />
        <Text variant="heading" className="text-center">
          {describeBadge(t, badge)}
        </Text>
        {unlockedAt && (
          <Chip
            icon="checkmark"
            label={t('progress:unlockedOn', { date: formatDay(Date.parse(unlockedAt), 'long') })}
          />
        )}
      </View>
      {!unlockedAt && (
        <Meter
          title={t('progress:soFar')}
          value={t('progress:outOf', { value, total: badge.target })}
          fraction={value / badge.target}
        />
      )}
    </Sheet>
  )
}

export default function BadgeSection() {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const { badges } = useProgress().progress
  const [isExpanded, setIsExpanded] = useState(false)
  const [openBadge, setOpenBadge] = useState(null)
  const columnCount = Math.max(
    2,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_CELL_WIDTH * fontScale))
  )
  const unlockedBadges = BADGES.filter(({ id }) => badges[id])
  const sortedBadges = [...unlockedBadges, ...BADGES.filter(({ id }) => !badges[id])]

  function renderBadge(badge) {
    const isUnlocked = Boolean(badges[badge.id])
    const name = t(`progress:badges.${badge.id}`)
    return (
      <Touchable
        aria-label={isUnlocked ? name : t('progress:lockedBadge', { name })}
        className="-mx-1 items-center gap-1.5"
        onPress={() => setOpenBadge(badge)}
      >
        <BadgeEmblem badge={badge} isUnlocked={isUnlocked} />
        <Text variant="caption" tone={isUnlocked ? 'primary' : 'muted'} className="text-center">
          {name}
        </Text>
      </Touchable>
    )
  }

  return (
    <Section
      title={t('progress:badgeCount', { value: unlockedBadges.length, total: BADGES.length })}
    >
      <TileGrid
        items={isExpanded ? sortedBadges : sortedBadges.slice(0, columnCount * COLLAPSED_ROW_COUNT)}
        columnCount={columnCount}
        renderItem={renderBadge}
      />
      <Button
        variant="plain"
        className="-my-2"
        label={isExpanded ? t('progress:showFewerBadges') : t('progress:showAllBadges')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </Section>
  )
}
