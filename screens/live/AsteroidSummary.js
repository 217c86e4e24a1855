import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import RowGroup from '../../components/RowGroup.js'
import SwitchRow from '../../components/SwitchRow.js'
import ValueStrip from '../../components/ValueStrip.js'
import { useLocale } from '../../state/language.js'
import LegendItem from './LegendItem.js'

export default function AsteroidSummary({ asteroids, isHazardousOnly, onChangeFilter }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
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
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        <LegendItem swatchClasses="size-3 rounded-full bg-blue" label={t('common:bodies.earth')} />
        <LegendItem
          swatchClasses="size-1.5 rounded-full bg-secondary"
          label={t('common:bodies.moon')}
        />
        <LegendItem
          swatchClasses="size-2 rotate-45 rounded-sm bg-accent-text"
          label={t('live:asteroids.legend')}
        />
      </View>
    </>
  )
}
