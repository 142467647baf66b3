import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { closeScreen } from '@/shared/navigation'
import { sizes, spacing } from '@/shared/theme/tokens'
import { IconAction } from '../controls/IconAction'
import { AppText } from '../text/AppText'

const LEADING_ACTIONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const

interface ScreenHeaderProps {
  title: string
  /** Without a leading action, the title has the large size of a tab. */
  leading?: keyof typeof LEADING_ACTIONS
  onLeadingPress?: () => void
  /** The trailing actions. */
  children?: ReactNode
}

export function ScreenHeader({
  title,
  leading,
  onLeadingPress = closeScreen,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <HeaderBar>
      {leading && <IconAction {...LEADING_ACTIONS[leading]} onPress={onLeadingPress} />}
      <AppText
        role="heading"
        variant={leading ? 'section' : 'title'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </HeaderBar>
  )
}

export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.header}>{children}</View>
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.md },
})
