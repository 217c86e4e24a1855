import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { useWindowDimensions } from 'react-native'

import { RAIL_MIN_WINDOW_WIDTH } from '../components/theme.js'
import { useTheme } from '../components/ThemeProvider.js'
import { linking } from './linking.js'
import NotificationRouter from './NotificationRouter.js'
import { ROUTES } from './routes/index.js'
import TabBar from './TabBar.js'
import { TABS } from './tabs.js'

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()

const STACK_OPTIONS = { headerShown: false }

function renderRoute({ name, getComponent, options }) {
  return <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
}

function TabStack({ route }) {
  const { rootRoute } = TABS.find(({ name }) => name === route.name)
  return (
    <Stack.Navigator initialRouteName={rootRoute} screenOptions={STACK_OPTIONS}>
      {ROUTES.filter(({ tab }) => tab).map(renderRoute)}
    </Stack.Navigator>
  )
}

function Tabs() {
  const isRail = useWindowDimensions().width >= RAIL_MIN_WINDOW_WIDTH
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  )
}

export default function RootNavigator() {
  const { colors } = useTheme()
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.primary,
        border: colors.raised,
        notification: colors.warning,
      },
    }),
    [colors]
  )
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {ROUTES.filter(({ coversTabs }) => coversTabs).map(renderRoute)}
      </Stack.Navigator>
      <NotificationRouter />
    </NavigationContainer>
  )
}
