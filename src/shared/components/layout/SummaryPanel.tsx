import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { createThemedStyles } from '@/shared/theme/createThemedStyles'
import { radii, spacing } from '@/shared/theme/tokens'

/** The tinted block that holds a screen's main figure. */
export function SummaryPanel({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles()
  return <View style={[styles.panel, style]} {...viewProps} />
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
}))
