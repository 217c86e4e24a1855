import { useTranslation } from 'react-i18next'

import Section from '../../components/Section.js'
import { useFeed } from '../../state/feeds.js'
import AuroraNote from './AuroraNote.js'
import FeedScreen from './FeedScreen.js'
import FlareList from './FlareList.js'
import KpChart from './KpChart.js'
import KpSummary from './KpSummary.js'
import { SOURCES } from './sources.js'

export default function AuroraScreen() {
  const { t } = useTranslation()
  return (
    <FeedScreen
      title={t('live:aurora.title')}
      feed={useFeed('kp')}
      source={SOURCES.swpc}
      skeletonHeights={['h-44', 'h-72', 'h-36']}
      renderData={({ current, series, flares, flaresFetchedAt }) => (
        <>
          <KpSummary current={current} />
          <AuroraNote kp={current.kp} />
          <Section title={t('live:aurora.chartTitle')} footnote={t('live:aurora.kpNote')}>
            <KpChart series={series} flares={flares} />
          </Section>
          <Section title={t('live:aurora.flaresTitle')} footnote={t('live:aurora.flaresNote')}>
            <FlareList flares={flares} isAvailable={flaresFetchedAt !== null} />
          </Section>
        </>
      )}
    />
  )
}
