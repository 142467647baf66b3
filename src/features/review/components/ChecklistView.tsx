import type { ReactNode } from 'react'
import { saveReviewBatch } from '@/core/services/review.service'
import { AppButton } from '@/shared/components/controls/AppButton'
import { TextButton } from '@/shared/components/controls/TextButton'
import { RowList } from '@/shared/components/layout/RowList'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { useHaptics } from '@/shared/hooks/useHaptics'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useOverlayStore } from '@/shared/store/stores'
import { durations } from '@/shared/theme/tokens'
import { useReviewActions } from '../hooks/useReviewActions'
import type { ReviewChecklist } from '../hooks/useReviewChecklist'
import type { ReviewQueue } from '../hooks/useReviewQueue'
import { waitMilliseconds } from '../waitMilliseconds'
import { CatchUpNotice } from './CatchUpNotice'
import { ChecklistRow } from './ChecklistRow'
import { ReviewLinks } from './ReviewLinks'

interface ChecklistViewProps {
  header: ReactNode
  review: ReviewQueue
  checklist: ReviewChecklist
  onUndo: () => void
}

export function ChecklistView({
  header,
  review,
  checklist,
  onUndo,
}: ChecklistViewProps): ReactNode {
  const { queue, month, overdueMonths } = review
  const { formatMonthName } = useFormatter()
  const { saveUndoably } = useReviewActions()
  const showMessage = useOverlayStore((state) => state.showMessage)
  const playHaptics = useHaptics()
  const itemIds = queue.map(({ item }) => item.id)
  const entries = queue.map(checklist.toEntry)
  const inputs = entries
    .filter(({ status }) => status !== null)
    .map(({ summary, status }) => ({ itemId: summary.item.id, month, status }))
  const answerCountText = formatCount(inputs.length, 'answer')

  const saveAnswers = useExclusiveCallback(async () => {
    if (!(await saveUndoably((context) => saveReviewBatch(context, inputs)))) return
    playHaptics('success')
    showMessage(`${answerCountText} saved for ${formatMonthName(month)}`, {
      label: 'Undo',
      onPress: onUndo,
    })
    // While catching up, the same button now saves the next month, which the user has not seen.
    await waitMilliseconds(durations.doubleTap)
  })

  return (
    <ScreenLayout
      isTab
      header={header}
      footer={
        <>
          <AppButton
            label={`Save ${answerCountText}`}
            disabled={inputs.length === 0}
            onPress={saveAnswers}
          />
          <ReviewLinks onUndo={onUndo} />
        </>
      }
    >
      <RowList
        key={month}
        rows={entries}
        getKey={({ summary }) => summary.item.id}
        renderRow={(entry) => (
          <ChecklistRow {...entry} month={month} onChange={checklist.setStatus} />
        )}
        header={
          <>
            <CatchUpNotice overdueCount={overdueMonths.length} />
            <SplitRow>
              <HintText>Filled in from your last review</HintText>
              <TextButton label="All used" onPress={() => checklist.setStatus(itemIds, 'used')} />
            </SplitRow>
          </>
        }
      />
    </ScreenLayout>
  )
}
