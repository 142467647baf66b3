import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/shared/theme/tokens'
import { TouchTarget } from '../controls/TouchTarget'
import { AppIcon } from '../text/AppIcon'
import { AppText } from '../text/AppText'
import { SplitRow } from './SplitRow'

interface ValueRowProps {
  label: string
  value: string
  onPress?: () => void
}

export function ValueRow({ label, value, onPress }: ValueRowProps): ReactNode {
  const accessibilityLabel = `${label}: ${value}`
  const content = (
    <SplitRow style={styles.content}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="bodyBold">{value}</AppText>
    </SplitRow>
  )

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <TouchTarget label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
      <AppIcon name="chevron-right" />
    </TouchTarget>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.row },
  content: { flex: 1, paddingVertical: spacing.sm },
})
