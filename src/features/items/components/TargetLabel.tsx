import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { AppIcon } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'

export function TargetLabel({ summary }: { summary: ItemSummary }): ReactNode {
  const { formatAmount } = useFormatter()
  const { goalReached } = summary.metrics

  return (
    <View style={styles.row}>
      {goalReached && <AppIcon name="check-circle" size={14} color="success" />}
      <AppText
        variant={goalReached ? 'labelBold' : 'label'}
        color={goalReached ? 'success' : 'secondaryText'}
      >
        Target {formatAmount(summary.item.targetMonthlyMinor)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
})
