import { usePreventRemove } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import ScreenHeader from '../../components/ScreenHeader.js'
import Scrim from '../../components/Scrim.js'
import ControlPanel from './ControlPanel.js'
import PlanetSheet from './PlanetSheet.js'
import SceneFallback from './SceneFallback.js'
import SceneToolbar, { TOOLBAR_HEIGHT } from './SceneToolbar.js'
import SceneView from './SceneView.js'
import TimeButton from './TimeButton.js'
import { useSimulation, useSimulationValue } from './useSimulation.js'

const HEADER_HEIGHT = 60
const COLLAPSED_SHEET_FRACTION = 0.43
const EXPANDED_SHEET_FRACTION = 0.66

export default function SolarSystemScreen({ navigation }) {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const simulation = useSimulation()
  const selectedId = useSimulationValue(simulation, simulation.getSelectedId)
  const [panelHeight, setPanelHeight] = useState(0)
  const [isSheetExpanded, setIsSheetExpanded] = useState(false)
  const [hasSceneFailed, setHasSceneFailed] = useState(false)
  const handleSceneError = useCallback(() => setHasSceneFailed(true), [])

  function closeSheet() {
    simulation.selectBody(null)
    setIsSheetExpanded(false)
  }

  // Going back closes the sheet first. Any other navigation, such as a link, proceeds.
  usePreventRemove(selectedId !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') closeSheet()
    else navigation.dispatch(action)
  })

  const collapsedHeight = Math.round(height * COLLAPSED_SHEET_FRACTION)
  const expandedHeight = Math.round(height * EXPANDED_SHEET_FRACTION)
  const sheetHeight = isSheetExpanded ? expandedHeight : collapsedHeight
  return (
    <View className="flex-1 bg-background">
      {hasSceneFailed ? (
        <SceneFallback onSelect={simulation.selectBody} onRetry={() => setHasSceneFailed(false)} />
      ) : (
        <>
          <SceneView
            simulation={simulation}
            topInset={top + HEADER_HEIGHT}
            bottomInset={TOOLBAR_HEIGHT + (selectedId ? sheetHeight : panelHeight)}
            onError={handleSceneError}
          />
          <View style={{ paddingTop: top }}>
            <Scrim opacities={[0.8, 0.5, 0]} />
            <ScreenHeader
              title={!selectedId && t('solarSystem:title')}
              actions={selectedId && <TimeButton simulation={simulation} />}
            />
          </View>
        </>
      )}
      <View className="pointer-events-box-none absolute bottom-0 w-full max-w-[620px] self-center">
        {!hasSceneFailed && <SceneToolbar simulation={simulation} selectedId={selectedId} />}
        {!hasSceneFailed && !selectedId && (
          <ControlPanel simulation={simulation} onHeightChange={setPanelHeight} />
        )}
        {selectedId && (
          <PlanetSheet
            bodyId={selectedId}
            heights={{ collapsedHeight, expandedHeight }}
            isExpanded={isSheetExpanded}
            onExpandedChange={setIsSheetExpanded}
            onClose={closeSheet}
          />
        )}
      </View>
    </View>
  )
}
