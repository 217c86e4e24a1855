import { Zoomable } from '@likashefqet/react-native-image-zoom'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Photo from '../../components/Photo.js'
import Screen from '../../components/Screen.js'
import Text from '../../components/Text.js'
import { useTheme } from '../../components/ThemeProvider.js'
import { useArchiveImage } from '../../state/dailyImage.js'

const MAX_SCALE = 6

export default function ImageViewerScreen({ route }) {
  const { t } = useTranslation()
  const { entry, imageUri } = useArchiveImage(route.params.date)
  // The large file is downloaded only for someone who zooms; the small one stays beneath it.
  const [hasZoomed, setHasZoomed] = useState(false)
  // Night mode draws at the size of the view, where the large file would add no detail.
  const showsLargeFile = !useTheme().isNight && hasZoomed && Boolean(entry?.hdUrl)
  return (
    <Screen
      isModal
      isScrollable={false}
      title={entry?.title}
      footer={
        <Text variant="caption" tone="muted" className="text-center">
          {t('dailyImage:zoomHint')}
        </Text>
      }
    >
      <View className="flex-1 overflow-hidden">
        {entry && (
          <Zoomable
            isDoubleTapEnabled
            maxScale={MAX_SCALE}
            onPinchStart={() => setHasZoomed(true)}
            onDoubleTap={() => setHasZoomed(true)}
          >
            <Photo source={{ uri: imageUri }} fit="contain" label={entry.title} />
            {showsLargeFile && (
              <Photo isFullResolution source={{ uri: entry.hdUrl }} fit="contain" />
            )}
          </Zoomable>
        )}
      </View>
    </Screen>
  )
}
