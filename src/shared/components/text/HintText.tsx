import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme/tokens'
import { AppText } from './AppText'

/** A sentence that explains a field, a sheet or a chart. */
export function HintText({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText variant="small" color="secondaryText" style={styles.hint}>
      {children}
    </AppText>
  )
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.xs },
})
