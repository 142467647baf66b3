import { type ReactNode, useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { SummaryPanel } from '@/shared/components/layout/SummaryPanel'
import { AppIcon } from '@/shared/components/text/AppIcon'
import { AppText } from '@/shared/components/text/AppText'
import { FigureColumns } from '@/shared/components/text/FigureColumns'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import type { ReviewQueue } from '../hooks/useReviewQueue'
import { CostChangeSection } from './CostChangeSection'
import { NewBadgeSection } from './NewBadgeSection'

interface MonthSummaryProps {
  review: ReviewQueue
  backupReminder: ReactNode
}

export function MonthSummary({ review, backupReminder }: MonthSummaryProps): ReactNode {
  const { formatRelativeMonth } = useFormatter()
  const currentMonth = useAppStore((state) => state.currentMonth)
  const title = `All reviewed for ${formatRelativeMonth(review.month, currentMonth)}`

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <>
      <View style={styles.top}>
        <SummaryPanel style={styles.panel}>
          <View style={styles.icon}>
            <AppIcon name="check-circle" size={56} color="success" />
          </View>
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          <FigureColumns
            figures={[
              { label: 'Used', value: String(review.progress.usedCount) },
              { label: 'Not used', value: String(review.progress.unusedCount) },
            ]}
          />
        </SummaryPanel>
        {backupReminder}
      </View>
      <CostChangeSection review={review} />
      <NewBadgeSection month={review.month} />
    </>
  )
}

const styles = StyleSheet.create({
  top: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xl },
  panel: { paddingVertical: spacing.xl },
  icon: { alignItems: 'center' },
})
