import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet'
import { type ReactNode, useContext } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { spacing } from '@/shared/theme/tokens'
import { MessageBar } from '../feedback/MessageBar'
import { SheetContext } from './sheet.context'

/** Reads its content from context, because the sheet remounts a footer whose identity changes. */
export function SheetFooter(footerProps: BottomSheetFooterProps): ReactNode {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheet = useContext(SheetContext)

  return (
    <BottomSheetFooter {...footerProps}>
      <View
        onLayout={({ nativeEvent }) => sheet?.setFooterHeight(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <MessageBar />
        <View style={styles.actions}>{sheet?.footer}</View>
      </View>
    </BottomSheetFooter>
  )
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  actions: { paddingHorizontal: spacing.sm },
}))
