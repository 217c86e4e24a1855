import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import Icon from '../components/Icon.js'
import Text from '../components/Text.js'
import Touchable from '../components/Touchable.js'
import { TABS } from './tabs.js'

// VoiceOver has no trait for the tab role, and would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

function TabButton({ tab, isSelected, isRail, onPress }) {
  const { t } = useTranslation()
  const tone = isSelected ? 'primary' : 'muted'
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      onPress={onPress}
      pressedScale={0.9}
      className={`items-center gap-0.5 py-1.5 ${isRail ? '' : 'flex-1'}`}
    >
      <View className="h-8 w-14 items-center justify-center">
        {isSelected && <View className="absolute inset-0 rounded-button bg-raised" />}
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={22} tone={tone} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={{ fontSize: 11 }}
      >
        {t(`common:tabs.${tab.rootRoute}`)}
      </Text>
    </Touchable>
  )
}

/** The bottom bar of a phone or, with `isRail`, the left rail of a tablet. */
export default function TabBar({ state, navigation, insets, isRail }) {
  function selectTab(route) {
    // The stack listens for tabPress and pops to its root when its tab is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (route !== state.routes[state.index]) navigation.navigate(route.name)
  }

  const layout = isRail ? 'w-[88px] justify-center gap-4 border-r' : 'flex-row border-t'
  return (
    <View
      role="tablist"
      testID="tab-bar"
      className={`border-divider bg-background ${layout}`}
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]}
          isRail={isRail}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  )
}
