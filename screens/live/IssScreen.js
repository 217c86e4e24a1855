import { useTranslation } from 'react-i18next'

import Chip from '../../components/Chip.js'
import Deferred from '../../components/Deferred.js'
import LiveDot from '../../components/LiveDot.js'
import StateMessage from '../../components/StateMessage.js'
import { useIssOrbit } from '../../state/iss.js'
import FeedScreen from './FeedScreen.js'
import IssPasses from './IssPasses.js'
import IssPosition from './IssPosition.js'

const ORBIT_SOURCE = 'CelesTrak'

export default function IssScreen() {
  const { t } = useTranslation()
  const { feed, orbit } = useIssOrbit()

  function renderData() {
    if (!orbit) {
      return (
        <StateMessage
          icon="locate-outline"
          tone="warning"
          title={t('iss:unavailable.title')}
          message={t('iss:unavailable.expired')}
          action={{ label: t('common:retry'), onPress: feed.refresh, isBusy: feed.isRefreshing }}
        />
      )
    }
    return (
      <>
        <IssPosition orbit={orbit} />
        <Deferred skeletonHeight="h-52">
          <IssPasses />
        </Deferred>
      </>
    )
  }

  return (
    <FeedScreen
      title={t('iss:title')}
      actions={
        orbit &&
        !feed.isStale && (
          <Chip label={t('iss:live')}>
            <LiveDot />
          </Chip>
        )
      }
      feed={feed}
      source={ORBIT_SOURCE}
      skeletonHeights={['h-52', 'h-20', 'h-44']}
      renderData={renderData}
    />
  )
}
