import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from '../../components/Card.js'
import Icon from '../../components/Icon.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import { OTHER_CRAFT } from '../../contracts/feeds.js'
import { useFeed } from '../../state/feeds.js'
import { useLocale } from '../../state/language.js'
import FeedScreen from './FeedScreen.js'
import { SOURCES } from './sources.js'

const CRAFT_TEXT_KEYS = new Map([
  ['International Space Station', 'live:crew.craft.iss'],
  ['Tiangong space station', 'live:crew.craft.tiangong'],
  [OTHER_CRAFT, 'live:crew.craft.other'],
])

const CRAFT_TONES = ['accentText', 'sky', 'violet']

function getCraftTone(craftIndex) {
  return CRAFT_TONES[craftIndex % CRAFT_TONES.length]
}

function CrewSummary({ count, byCraft }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  return (
    <Card accessible className="items-center gap-3 py-6">
      <View className="items-center">
        <Text variant="hero">{formatNumber(count)}</Text>
        <Text tone="secondary" className="text-center">
          {t('live:crew.peopleInSpace', { count })}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center">
        {byCraft.flatMap(({ craft, crewNames }, craftIndex) =>
          crewNames.map((name) => (
            <Icon key={craft + name} name="body" size={24} tone={getCraftTone(craftIndex)} />
          ))
        )}
      </View>
    </Card>
  )
}

function CraftSection({ craft, crewCount, crewNames, tone }) {
  const { t } = useTranslation()
  const craftName = CRAFT_TEXT_KEYS.has(craft) ? t(CRAFT_TEXT_KEYS.get(craft)) : craft
  return (
    <Section title={`${craftName} · ${crewCount}`}>
      <RowGroup>
        {crewNames.map((name) => (
          <Row
            key={name}
            title={name}
            leading={<Icon name="person-circle" size={26} tone={tone} />}
          />
        ))}
      </RowGroup>
    </Section>
  )
}

export default function CrewScreen() {
  const { t } = useTranslation()
  const feed = useFeed('crew')

  function renderCrew({ count, byCraft }) {
    if (count === 0) {
      return (
        <StateMessage
          icon="people-outline"
          title={t('live:crew.emptyTitle')}
          action={{ label: t('live:feed.refresh'), onPress: feed.refresh }}
        />
      )
    }
    return (
      <>
        <CrewSummary count={count} byCraft={byCraft} />
        {byCraft.map((group, index) => (
          <CraftSection key={group.craft} tone={getCraftTone(index)} {...group} />
        ))}
      </>
    )
  }

  return (
    <FeedScreen
      title={t('live:crew.title')}
      feed={feed}
      source={SOURCES.launchLibrary}
      skeletonHeights={['h-40', 'h-80', 'h-36']}
      renderData={renderCrew}
    />
  )
}
