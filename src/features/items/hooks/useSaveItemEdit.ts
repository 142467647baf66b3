import { type ItemEditPlan, planItemEdit, shiftsCharges } from '@/core/domain/item/item.edit'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import type { ItemPatch } from '@/core/domain/item/item.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { updateItem } from '@/core/services/item.service'
import { formatNonZeroCounts } from '@/shared/format/phrases'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useFormatter } from '@/shared/providers/FormatterProvider'

/** Every edit of a stored item is saved here, so none drops records or adds charges unasked. */
export function useSaveItemEdit(
  summary: ItemSummary,
  onSaved?: () => void,
): (patch: ItemPatch) => Promise<void> {
  const { item, reviews, metrics, currentMonth } = summary
  const { formatAmount } = useFormatter()
  const confirm = useConfirm()
  const runAction = useRunAction()

  async function confirmPlan(plan: ItemEditPlan): Promise<boolean> {
    const droppedText = describeDroppedRecords(plan)
    const { totalPaidMinor } = calculateItemMetrics(plan.item, reviews, currentMonth)
    const totalText = `Total paid will be ${formatAmount(totalPaidMinor)}.`

    if (plan.item.type !== item.type) {
      const disposalText = item.disposal && 'It will no longer count as sold or gone.'
      const message = joinSentences(
        totalText,
        disposalText,
        droppedText && `This removes ${droppedText}.`,
      )
      return confirm({
        title: `Change to a ${plan.item.type}?`,
        message,
        confirmLabel: 'Change type',
      })
    }
    if (droppedText !== '') {
      const message = joinSentences(
        'Anything recorded for a month that no longer counts is removed.',
        totalText,
      )
      return confirm({
        title: `Remove ${droppedText}?`,
        message,
        confirmLabel: 'Remove and save',
        isDestructive: true,
      })
    }
    if (shiftsCharges(item, plan.item, currentMonth) && totalPaidMinor > metrics.totalPaidMinor) {
      const message = joinSentences(
        totalText,
        item.endDate && 'To leave a gap unbilled, use Restart with a later month.',
      )
      return confirm({
        title: 'Add charges for the new dates?',
        message,
        confirmLabel: 'Change dates',
      })
    }
    return true
  }

  return async (patch) => {
    if (!(await confirmPlan(planItemEdit(item, reviews, patch)))) return
    const result = await runAction((context) => updateItem(context, item.id, patch))
    if (result.success) onSaved?.()
  }
}

function joinSentences(...sentences: (string | null)[]): string {
  return sentences.filter(Boolean).join(' ')
}

function describeDroppedRecords(plan: ItemEditPlan): string {
  return formatNonZeroCounts([
    { count: plan.droppedReviews.length, noun: 'review' },
    { count: plan.droppedBillingChangeCount, noun: 'billing change' },
    { count: plan.droppedExtraCostCount, noun: 'extra cost' },
  ])
}
