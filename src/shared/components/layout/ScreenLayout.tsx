import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOverlayStore } from '@/shared/store/stores'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { sizes, spacing } from '@/shared/theme/tokens'
import { MessageBar } from '../feedback/MessageBar'

interface ScreenLayoutProps {
  header?: ReactNode
  children: ReactNode
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode
  floatingAction?: ReactNode
  /** On a tab, the tab bar covers the bottom inset. */
  isTab?: boolean
  isFullWidth?: boolean
}

export function ScreenLayout({
  header,
  children,
  footer,
  floatingAction,
  isTab,
  isFullWidth,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0)
  const insetStyle = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }
  const stickyProps = { enabled: !isTab, offset: { opened: insets.bottom } }

  return (
    <View style={styles.screen}>
      <View style={[styles.column, !isFullWidth && styles.readableWidth, insetStyle]}>
        {header}
        <View style={styles.content}>
          {children}
          <KeyboardStickyView {...stickyProps} style={styles.overlay}>
            {floatingAction}
            {isFocused && !hasOpenSheet && <MessageBar />}
          </KeyboardStickyView>
        </View>
        {footer && (
          <KeyboardStickyView {...stickyProps} style={styles.footer}>
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: 'center', width: '100%' },
  readableWidth: { maxWidth: sizes.maxContentWidth },
  content: { flex: 1 },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}))
