import { registerRootComponent } from 'expo'

import App from './App.js'
import { createServices } from './services/createServices.js'

const services = createServices()

registerRootComponent(() => <App services={services} />)
