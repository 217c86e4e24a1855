import { Children } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import ArticleRow from '../../components/ArticleRow.js'
import Row from '../../components/Row.js'
import Text from '../../components/Text.js'
import ValueStrip from '../../components/ValueStrip.js'
import { ARTICLES } from '../../content/catalogue.js'
import { SKY_PLANET_IDS } from '../../domain/sky/planets.js'
import { getSeparation } from '../../domain/solar-system/ephemeris.js'
import { BODY_FACTS, MOON_COUNT_DATE } from '../../domain/solar-system/facts.js'
import { useArticleLinks } from '../../state/articleLinks.js'
import { useNow } from '../../state/clock.js'
import { useLocale } from '../../state/language.js'
import TonightVisibility from './TonightVisibility.js'
import { useFactFormatters } from './useFactFormatters.js'

const MAX_ARTICLE_COUNT = 5

function RowList({ children }) {
  return Children.toArray(children).map((row) => (
    <View key={row.key}>
      <View className="mx-4 h-px bg-hairline" />
      {row}
    </View>
  ))
}

function DistanceRows({ bodyId }) {
  const { t } = useTranslation()
  const { formatDistance, formatLightTime } = useFactFormatters()
  const isEarth = bodyId === 'earth'
  const { distanceKm, lightTimeMs } = getSeparation(bodyId, isEarth ? 'sun' : 'earth', useNow())
  return (
    <RowList>
      <Row
        title={
          isEarth ? t('solarSystem:detail.sunDistance') : t('solarSystem:detail.earthDistance')
        }
        value={formatDistance(distanceKm)}
      />
      <Row title={t('solarSystem:detail.lightTime')} value={formatLightTime(lightTimeMs)} />
    </RowList>
  )
}

function RelatedArticles({ bodyId }) {
  const { t } = useTranslation()
  const links = useArticleLinks()
  // Articles about this body alone come before surveys of several.
  const articles = ARTICLES.filter(({ planetIds }) => planetIds.includes(bodyId))
    .sort((first, second) => first.planetIds.length - second.planetIds.length)
    .slice(0, MAX_ARTICLE_COUNT)
  return (
    <>
      <Text variant="label" role="heading" className="px-4 pb-2 pt-4">
        {t('solarSystem:detail.relatedArticles')}
      </Text>
      <RowList>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} links={links} />
        ))}
      </RowList>
    </>
  )
}

export default function PlanetDetail({ bodyId }) {
  const { t } = useTranslation()
  const { formatNumber, formatDate } = useLocale()
  const formatters = useFactFormatters()
  const { radiusKm, massKg, dayLengthMs, orbitalPeriodDays, moonCount } = BODY_FACTS[bodyId]
  const isSun = bodyId === 'sun'
  const orbitalPeriod = formatters.formatOrbitalPeriod(orbitalPeriodDays)
  const headlineFacts = [
    { label: t('solarSystem:detail.radius'), value: formatters.formatRadius(radiusKm) },
    {
      label: isSun ? t('solarSystem:detail.rotation') : t('solarSystem:detail.dayLength'),
      value: formatters.formatDayLength(dayLengthMs),
    },
    ...(isSun ? [] : [{ label: t('solarSystem:detail.orbitalPeriod'), value: orbitalPeriod }]),
  ]
  return (
    <>
      <View className="gap-4 px-4 pb-4">
        <Text tone="secondary">{t(`solarSystem:descriptions.${bodyId}`)}</Text>
        <ValueStrip isPlain items={headlineFacts} />
      </View>
      <RowList>
        {SKY_PLANET_IDS.includes(bodyId) && <TonightVisibility planetId={bodyId} />}
        <Row
          title={t('solarSystem:detail.mass')}
          subtitle={bodyId !== 'earth' && formatters.formatEarthMasses(massKg)}
          value={formatters.formatKilograms(massKg)}
        />
        {isSun ? (
          <Row title={t('solarSystem:detail.galacticOrbit')} value={orbitalPeriod} />
        ) : (
          <Row
            title={t('solarSystem:detail.moons')}
            subtitle={t('solarSystem:detail.asOf', { date: formatDate(MOON_COUNT_DATE, 'month') })}
            value={formatNumber(moonCount)}
          />
        )}
      </RowList>
      <DistanceRows bodyId={bodyId} />
      <RelatedArticles bodyId={bodyId} />
    </>
  )
}
