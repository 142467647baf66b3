import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useOverlayStore } from '@/shared/store/stores'

/** Holds the screens, and hides them from screen readers while a sheet or a dialog covers them. */
export function BaseLayer({ children }: PropsWithChildren): ReactNode {
  const isCovered = useOverlayStore((state) => state.openSheetCount > 0 || state.dialog !== null)
  return (
    // Not collapsable, or each change of aria-hidden would move the native screens to a new parent.
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
})
