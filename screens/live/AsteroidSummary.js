import { useTranslation } from 'react-i18next'

import RowGroup from '../../components/RowGroup.js'
import SwitchRow from '../../components/SwitchRow.js'
import ValueStrip from '../../components/ValueStrip.js'
import { useLocale } from '../../state/language.js'

export default function AsteroidSummary({ asteroids, isHazardousOnly, onChangeFilter }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const maxDiameterM = Math.max(...asteroids.map(({ diameterMaxM }) => diameterMaxM))
  const minMissKm = Math.min(...asteroids.map(({ missKm }) => missKm))
  return (
    <>
      <ValueStrip
        items={[
          { label: t('live:asteroids.count'), value: formatNumber(asteroids.length) },
          {
            label: t('live:asteroids.closest'),
            value: t('live:asteroids.kilometres', { distance: formatNumber(minMissKm) }),
          },
          {
            label: t('live:asteroids.largest'),
            value: t('live:asteroids.metres', { size: formatNumber(maxDiameterM) }),
          },
        ]}
      />
      <RowGroup>
        <SwitchRow
          title={t('live:asteroids.filter')}
          subtitle={t('live:asteroids.hazardNote')}
          value={isHazardousOnly}
          onChange={onChangeFilter}
        />
      </RowGroup>
    </>
  )
}
