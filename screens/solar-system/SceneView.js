import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import ErrorBoundary from '../../components/ErrorBoundary.js'
import ProgressBar from '../../components/ProgressBar.js'
import Text from '../../components/Text.js'
import { useIsVisible } from '../../state/appState.js'
import { useLocale } from '../../state/language.js'
import { createSceneGesture } from './createSceneGesture.js'
import SceneCanvas from './scene/SceneCanvas.js'
import SceneLabels from './SceneLabels.js'

// expo-gl reports no error when it cannot create a context; loading simply never starts.
const LOADING_STEP_TIMEOUT_MS = 20_000

function ErrorReporter({ onError }) {
  useEffect(() => {
    onError()
  }, [onError])
  return null
}

function LoadingProgress({ progress, topInset, bottomInset, onTimeout }) {
  const { t } = useTranslation()
  const { formatPercent } = useLocale()
  const isVisible = useIsVisible()

  useEffect(() => {
    if (!isVisible) return undefined
    const timer = setTimeout(onTimeout, LOADING_STEP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [progress, isVisible, onTimeout])

  return (
    <View
      className="absolute inset-0 items-center justify-center gap-3 bg-background px-4"
      style={{ paddingTop: topInset, paddingBottom: bottomInset }}
    >
      <Text variant="caption" tone="secondary" isNumeric className="text-center">
        {t('solarSystem:loading', { percent: formatPercent(progress) })}
      </Text>
      <ProgressBar fraction={progress} className="w-44" />
    </View>
  )
}

/** The 3D scene with its labels and gestures, behind controls that cover the two insets. */
export default function SceneView({ simulation, topInset, bottomInset, onError }) {
  const { t } = useTranslation()
  const [layout, setLayout] = useState(null)
  const [progress, setProgress] = useState(0)
  const gesture = useMemo(() => createSceneGesture(simulation), [simulation])

  useEffect(() => {
    if (!layout) return
    simulation.setViewport({ width: layout.width, height: layout.height, topInset, bottomInset })
  }, [simulation, layout, topInset, bottomInset])

  // A hidden screen can be laid out with no size.
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > 0) setLayout(nativeEvent.layout)
  }

  return (
    <View testID="scene" className="absolute inset-0" onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('solarSystem:sceneSummary')}
          collapsable={false}
          style={{ flex: 1 }}
        >
          <ErrorBoundary renderFallback={() => <ErrorReporter onError={onError} />}>
            {layout && (
              <SceneCanvas simulation={simulation} onProgress={setProgress} onError={onError} />
            )}
          </ErrorBoundary>
          <SceneLabels simulation={simulation} />
        </View>
      </GestureDetector>
      {progress < 1 && (
        <LoadingProgress
          progress={progress}
          topInset={topInset}
          bottomInset={bottomInset}
          onTimeout={onError}
        />
      )}
    </View>
  )
}
