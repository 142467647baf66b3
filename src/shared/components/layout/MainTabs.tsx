import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes } from '@/shared/theme/tokens'
import { TabButton } from './TabButton'

const TABS = [
  { routeName: 'index', label: 'Items', icon: 'view-list', showsReviewCount: false },
  { routeName: 'review', label: 'Review', icon: 'cards', showsReviewCount: true },
  { routeName: 'statistics', label: 'Statistics', icon: 'chart-donut', showsReviewCount: false },
] as const

export function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(barProps) => <TabBar {...barProps} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  )
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, ...buttonProps }, index) => (
        <TabButton
          key={routeName}
          {...buttonProps}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}))
