import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../../components/Button.js'
import SiteSheet from './SiteSheet.js'

/** The site, the calendar and the sessions of the planner. */
export default function ShortcutBar({ night }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isChoosingSite, setIsChoosingSite] = useState(false)
  return (
    <View className="flex-row gap-2">
      {night.location && (
        <Button
          variant="secondary"
          icon="location-outline"
          label={night.siteName}
          aria-label={t('planner:site.change', { name: night.siteName })}
          className="flex-1"
          onPress={() => setIsChoosingSite(true)}
        />
      )}
      <Button
        variant="secondary"
        icon="bookmarks-outline"
        label={t('sessions:title')}
        className="flex-1"
        onPress={() => navigation.navigate('Sessions')}
      />
      {isChoosingSite && (
        <SiteSheet
          onSelect={(site, isUserLocation) =>
            navigation.setParams({ site: isUserLocation ? undefined : site })
          }
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </View>
  )
}
