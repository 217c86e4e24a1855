import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { useEffect, useState } from 'react'
import { View } from 'react-native'

import App from '../App.js'
import { createDevServices } from './createDevServices.js'
import { createOptions, OPTIONS_STORAGE_KEY } from './options.js'
import DevPanel from './panel/DevPanel.js'

async function createSession() {
  const options = createOptions(
    JSON.parse(await AsyncStorage.getItem(OPTIONS_STORAGE_KEY)),
    (values) => AsyncStorage.setItem(OPTIONS_STORAGE_KEY, JSON.stringify(values))
  )
  return { options, services: createDevServices(options) }
}

function DevApp() {
  const [session, setSession] = useState(null)
  const [launchCount, setLaunchCount] = useState(0)

  useEffect(() => {
    createSession().then(setSession)
  }, [])

  if (!session) return null
  return (
    <View style={{ flex: 1 }}>
      <App key={launchCount} services={session.services} />
      {!session.options.get().isPanelHidden && (
        <DevPanel {...session} onRelaunch={() => setLaunchCount(launchCount + 1)} />
      )}
    </View>
  )
}

registerRootComponent(DevApp)
