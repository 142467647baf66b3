import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { findUnusedSubscription } from '@/core/domain/statistics/statistics.subscriptions'
import { TextButton } from '@/shared/components/controls/TextButton'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { CancelSheet } from '../../costs/CancelSheet'

export function UnusedSubscriptionNotice({ summary }: { summary: ItemSummary }): ReactNode {
  const { formatAmount } = useFormatter()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const unused = findUnusedSubscription(summary)
  // A notice that appeared during history taps would move the months under the user's finger.
  const [wasUnusedOnOpen] = useState(unused !== null)
  if (!unused || !wasUnusedOnOpen) return null

  return (
    <View style={styles.container}>
      <NoticeCard
        icon="sleep"
        text={`Not used for ${unused.unusedMonthCount} months. Cancelling saves ${formatAmount(unused.yearlySavingMinor)} a year.`}
        action={<TextButton label="I cancelled it" onPress={() => setIsSheetOpen(true)} />}
      />
      {isSheetOpen && <CancelSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
})
