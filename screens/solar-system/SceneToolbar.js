import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import IconButton from '../../components/IconButton.js'
import Text from '../../components/Text.js'
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/solar-system/camera.js'
import { getAdjacentBodyId } from '../../domain/solar-system/facts.js'
import { useLocale } from '../../state/language.js'
import { useSimulationValue } from './useSimulation.js'

export const TOOLBAR_HEIGHT = 54

const ZOOM_STEP = 1.6

function ButtonGroup({ children }) {
  return (
    <View className="flex-row items-center rounded-full border border-hairline bg-panel/80">
      {children}
    </View>
  )
}

function ZoomButtons({ simulation }) {
  const { t } = useTranslation()
  const { formatNumber } = useLocale()
  const zoom = useSimulationValue(simulation, () => Math.round(simulation.getZoom() * 10) / 10)
  return (
    <ButtonGroup>
      <IconButton
        isPlain
        icon="remove"
        label={t('solarSystem:view.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => simulation.zoomBy(1 / ZOOM_STEP, true)}
      />
      <Text
        variant="caption"
        tone="secondary"
        isNumeric
        maxFontSizeMultiplier={1.3}
        className="min-w-8 text-center font-semibold"
      >
        {`${formatNumber(zoom, zoom < 10 ? 1 : 0)}×`}
      </Text>
      <IconButton
        isPlain
        icon="add"
        label={t('solarSystem:view.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => simulation.zoomBy(ZOOM_STEP, true)}
      />
      <IconButton
        isPlain
        icon="scan-outline"
        label={t('solarSystem:view.reset')}
        onPress={() => simulation.resetView()}
      />
    </ButtonGroup>
  )
}

function AdjacentBodyButton({ simulation, selectedId, offset, icon }) {
  const { t } = useTranslation()
  const bodyId = getAdjacentBodyId(selectedId, offset)
  return (
    <IconButton
      isPlain
      icon={icon}
      label={t('solarSystem:view.show', { name: t(`common:bodies.${bodyId}`) })}
      onPress={() => simulation.selectBody(bodyId)}
    />
  )
}

export default function SceneToolbar({ simulation, selectedId }) {
  const { t } = useTranslation()
  const selection = { simulation, selectedId }
  return (
    <View
      className="pointer-events-box-none flex-row items-center justify-between gap-3 px-3 pb-2"
      style={{ minHeight: TOOLBAR_HEIGHT }}
    >
      {selectedId ? (
        <ButtonGroup>
          <AdjacentBodyButton {...selection} offset={-1} icon="arrow-back" />
          <AdjacentBodyButton {...selection} offset={1} icon="arrow-forward" />
        </ButtonGroup>
      ) : (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          className="shrink rounded-chip bg-background/70 px-1.5 py-0.5"
        >
          {t('solarSystem:scaleNote')}
        </Text>
      )}
      <ZoomButtons simulation={simulation} />
    </View>
  )
}
