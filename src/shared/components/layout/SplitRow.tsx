import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spacing } from '@/shared/theme/tokens'

/** Puts its children at opposite ends, and wraps them when large text leaves no room. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
