import { useTranslation } from 'react-i18next'

import AlertButton from '../../components/AlertButton.js'
import Row from '../../components/Row.js'
import RowGroup from '../../components/RowGroup.js'
import Section from '../../components/Section.js'
import StateMessage from '../../components/StateMessage.js'
import Text from '../../components/Text.js'
import { hasPreciseTime } from '../../domain/live/launches.js'
import { useFeed } from '../../state/feeds.js'
import { useLocale } from '../../state/language.js'
import FeedScreen from './FeedScreen.js'
import LaunchCard from './LaunchCard.js'
import { SOURCES } from './sources.js'

function LaunchDetails({ launch }) {
  const { t } = useTranslation()
  const { formatDay, formatTime } = useLocale()
  const isPrecise = hasPreciseTime(launch)

  function formatInstant(timestamp) {
    const timeMs = Date.parse(timestamp)
    return `${formatDay(timeMs, 'dayMonth')} · ${formatTime(timeMs)}`
  }

  return (
    <>
      <LaunchCard isFeatured launch={launch} />
      {isPrecise && <AlertButton kind="launch" id={launch.id} />}
      <Section
        title={t('live:launches.details')}
        footnote={isPrecise ? t('live:launches.localTimeNote') : t('live:launches.noTimeNote')}
      >
        <RowGroup>
          {isPrecise && (
            <Row title={t('live:launches.windowOpens')} value={formatInstant(launch.windowStart)} />
          )}
          {isPrecise && (
            <Row title={t('live:launches.windowCloses')} value={formatInstant(launch.windowEnd)} />
          )}
          <Row title={t('live:launches.vehicle')} value={launch.vehicle} />
          {launch.providerName && (
            <Row title={t('live:launches.provider')} value={launch.providerName} />
          )}
        </RowGroup>
      </Section>
      {launch.missionDescription && (
        <Section title={t('live:launches.mission')}>
          <Text selectable variant="article" tone="secondary" accessibilityLanguage="en">
            {launch.missionDescription}
          </Text>
        </Section>
      )}
    </>
  )
}

export default function LaunchDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const feed = useFeed('launches')

  function renderLaunch(launches) {
    const launch = launches.find(({ id }) => id === route.params.launchId)
    if (launch) return <LaunchDetails launch={launch} />
    return (
      <StateMessage
        icon="rocket-outline"
        title={t('live:launches.missingTitle')}
        message={t('live:launches.missingMessage')}
        action={{ label: t('live:launches.showAll'), onPress: () => navigation.popTo('Launches') }}
      />
    )
  }

  return (
    <FeedScreen
      title={t('live:launches.detailTitle')}
      feed={feed}
      source={SOURCES.launchLibrary}
      skeletonHeights={['h-52', 'h-52']}
      renderData={renderLaunch}
    />
  )
}
