import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CITY_CATALOG } from '../../assets/cities/cityCatalog.js'
import { searchCities } from '../../domain/location/citySearch.js'
import { createLocation } from '../../domain/location/location.js'
import { useLocale } from '../../state/language.js'
import { useCoordinateFormatter } from '../../state/location.js'
import Row from '../Row.js'
import RowGroup from '../RowGroup.js'
import SearchField from '../SearchField.js'
import Text from '../Text.js'

const VISIBLE_RESULT_COUNT = 8

export default function CitySearch({ onSelect }) {
  const { t } = useTranslation()
  const { language } = useLocale()
  const formatCoordinates = useCoordinateFormatter()
  const [query, setQuery] = useState('')
  const cities = useMemo(() => searchCities(CITY_CATALOG, query, language), [query, language])
  const selectCity = (city) => onSelect(createLocation(city))

  return (
    <>
      <SearchField
        label={t('location:searchCity')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => cities.length === 1 && selectCity(cities[0])}
      />
      {cities.length > 0 ? (
        <RowGroup>
          {cities.slice(0, VISIBLE_RESULT_COUNT).map((city) => (
            <Row
              key={city.id}
              icon="location-outline"
              title={city.stateCode ? `${city.name}, ${city.stateCode}` : city.name}
              subtitle={`${city.countryName} · ${formatCoordinates(city, 1)}`}
              onPress={() => selectCity(city)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="caption" tone="muted" aria-live="polite">
          {query.trim() === '' ? t('location:searchHint') : t('location:noCity')}
        </Text>
      )}
    </>
  )
}
