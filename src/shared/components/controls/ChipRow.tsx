import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { spacing } from '@/shared/theme/tokens'

interface ChipRowProps {
  children: ReactNode
  /** Keeps the chips on one line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean
}

export function ChipRow({ children, isScrollable }: ChipRowProps): ReactNode {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
})
