import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { use } from 'react'
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import ScreenHeader from './ScreenHeader.js'
import { CARD_GAP, MAX_CONTENT_WIDTH, RAIL_MIN_WINDOW_WIDTH, SCREEN_MARGIN } from './theme.js'
import { useTheme } from './ThemeProvider.js'

/** Props for the `ScrollView` or `FlatList` that fills a screen. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
  showsVerticalScrollIndicator: false,
  contentContainerStyle: {
    flexGrow: 1,
    gap: CARD_GAP,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 24,
  },
}

/** The `refreshControl` of a scrolling view, or `undefined` without `onRefresh`. */
export function useRefreshControl(onRefresh, isRefreshing = false) {
  const { colors } = useTheme()
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.panel}
      />
    )
  )
}

function useBottomInset() {
  const { bottom } = useSafeAreaInsets()
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined
  const hasBottomBar = useWindowDimensions().width < RAIL_MIN_WINDOW_WIDTH && isInsideTabs
  return hasBottomBar ? 0 : bottom
}

/**
 * A screen's frame: safe areas, header, scrolling content and a fixed `footer`, above the keyboard.
 * With `isScrollable={false}` the child is a list that takes `SCROLL_PROPS`.
 * `header` replaces the `ScreenHeader`, which takes the remaining props.
 */
export default function Screen({
  backdrop,
  header,
  footer,
  isScrollable = true,
  scrollRef,
  onRefresh,
  isRefreshing,
  children,
  ...headerProps
}) {
  const { top } = useSafeAreaInsets()
  const bottom = useBottomInset()
  const refreshControl = useRefreshControl(onRefresh, isRefreshing)
  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottom }}>
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: top }}>
        {header ?? <ScreenHeader {...headerProps} />}
        {isScrollable ? (
          <ScrollView ref={scrollRef} refreshControl={refreshControl} {...SCROLL_PROPS}>
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="w-full max-w-content gap-2 self-center px-4 py-3">{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  )
}
