import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme/tokens'

export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
})
