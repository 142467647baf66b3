import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressTrack } from '@/shared/components/feedback/ProgressTrack'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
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
  const { month, isCurrentMonth, progress } = review
  const { formatMonth, formatMonthName } = useFormatter()
  const setScope = useReviewSessionStore((state) => state.setScope)
  const showCurrentMonth = (): void => setScope({ kind: 'current' })
  const reviewedCount = progress.totalCount - progress.remainingCount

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
      {progress.totalCount > 0 && (
        <SplitRow style={styles.progress}>
          <View style={styles.track}>
            <ProgressTrack label="Review progress" progress={reviewedCount / progress.totalCount} />
          </View>
          <AppText variant="label" color="secondaryText">
            {reviewedCount} of {progress.totalCount} reviewed
          </AppText>
        </SplitRow>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  track: { flex: 1 },
})
