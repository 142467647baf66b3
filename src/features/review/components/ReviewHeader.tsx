import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextButton } from '@/shared/components/controls/TextButton'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { ProgressTrack } from '@/shared/components/feedback/ProgressTrack'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
import { formatCount } from '@/shared/format/phrases'
import { useBackButton } from '@/shared/hooks/useBackButton'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useReviewSessionStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import type { ReviewQueue } from '../hooks/useReviewQueue'

interface ReviewHeaderProps {
  review: ReviewQueue
  /** The header's trailing action. */
  children: ReactNode
}

export function ReviewHeader({ review, children }: ReviewHeaderProps): ReactNode {
  const { month, isCurrentMonth, progress, overdueMonths } = review
  const { formatMonth, formatMonthName } = useFormatter()
  const scope = useReviewSessionStore((state) => state.scope)
  const setScope = useReviewSessionStore((state) => state.setScope)
  const showCurrentMonth = (): void => setScope({ kind: 'current' })
  const reviewedCount = progress.totalCount - progress.remainingCount
  const overdueText = formatCount(overdueMonths.length, 'month')

  useBackButton(useIsFocused() && !isCurrentMonth, showCurrentMonth)

  return (
    <>
      <ScreenHeader
        title={isCurrentMonth ? formatMonthName(month) : formatMonth(month)}
        leading={isCurrentMonth ? undefined : 'back'}
        onLeadingPress={showCurrentMonth}
      >
        {children}
      </ScreenHeader>
      <View style={styles.status}>
        {progress.totalCount > 0 && (
          <SplitRow>
            <View style={styles.track}>
              <ProgressTrack
                label="Review progress"
                progress={reviewedCount / progress.totalCount}
              />
            </View>
            <AppText variant="label" color="secondaryText">
              {reviewedCount} of {progress.totalCount} reviewed
            </AppText>
          </SplitRow>
        )}
        {overdueMonths.length > 0 && scope.kind === 'current' && (
          <NoticeCard
            icon="calendar-clock-outline"
            text={`You missed ${overdueText}. Catch up to restore your streaks.`}
            action={<TextButton label="Catch up" onPress={() => setScope({ kind: 'overdue' })} />}
          />
        )}
        {overdueMonths.length > 0 && scope.kind === 'overdue' && (
          <NoticeCard icon="calendar-clock-outline" text={`Catching up: ${overdueText} to go`} />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  track: { flex: 1 },
})
