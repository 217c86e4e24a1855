import { useThree } from '@react-three/fiber'
import { useEffect, useState } from 'react'
import { RepeatWrapping, TextureLoader } from 'three'

import starValues from '../../../assets/textures/stars.json'
import { createScene } from './createScene.js'

const TEXTURE_SOURCES = Object.entries({
  sun: require('../../../assets/textures/sun.jpg'),
  mercury: require('../../../assets/textures/mercury.jpg'),
  venus: require('../../../assets/textures/venus.jpg'),
  earth: require('../../../assets/textures/earth.jpg'),
  earthClouds: require('../../../assets/textures/earth-clouds.jpg'),
  earthLights: require('../../../assets/textures/earth-lights.jpg'),
  moon: require('../../../assets/textures/moon.jpg'),
  mars: require('../../../assets/textures/mars.jpg'),
  jupiter: require('../../../assets/textures/jupiter.jpg'),
  saturn: require('../../../assets/textures/saturn.jpg'),
  saturnRings: require('../../../assets/textures/saturn-rings.png'),
  uranus: require('../../../assets/textures/uranus.jpg'),
  neptune: require('../../../assets/textures/neptune.jpg'),
})

const ANISOTROPY = 4

async function loadTexture(name, source) {
  // The loader takes a bundled asset's id, or its URI where the bundler resolves one.
  const texture = await new TextureLoader().loadAsync(source.uri ?? source)
  texture.anisotropy = ANISOTROPY
  if (name !== 'saturnRings') texture.wrapS = RepeatWrapping
  return texture
}

/** The result of `createScene`, or `null` while loading. `onProgress` receives 0 to 1. */
export function useScene(simulation, { onProgress, onError }) {
  const renderer = useThree((state) => state.gl)
  const [scene, setScene] = useState(null)

  useEffect(() => {
    const resources = []
    let isCancelled = false

    // expo-gl decodes an image on the JavaScript thread during its upload. One texture at a time
    // keeps the controls responsive.
    async function loadScene() {
      const textures = {}
      for (const [name, source] of TEXTURE_SOURCES) {
        onProgress(resources.length / TEXTURE_SOURCES.length)
        textures[name] = await loadTexture(name, source)
        if (isCancelled) return
        renderer.initTexture(textures[name])
        resources.push(textures[name])
      }
      const loadedScene = createScene({ textures, starValues, timeMs: simulation.getTimeMs() })
      resources.push(loadedScene)
      setScene(loadedScene)
      onProgress(1)
    }

    loadScene().catch((error) => isCancelled || onError(error))
    return () => {
      isCancelled = true
      resources.forEach((resource) => resource.dispose())
    }
  }, [renderer, simulation, onProgress, onError])

  return scene
}
