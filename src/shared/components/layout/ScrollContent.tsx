import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme/tokens'

export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
})
