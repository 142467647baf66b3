import { type ItemEditPlan, planItemEdit } from '@/core/domain/item/item.edit'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import type { ItemPatch } from '@/core/domain/item/item.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { updateItem } from '@/core/services/item.service'
import { formatNonZeroCounts } from '@/shared/format/phrases'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { useFormatter } from '@/shared/providers/FormatterProvider'

/** Every edit of a stored item is saved here, so none drops records or changes type unasked. */
export function useSaveItemEdit(
  summary: ItemSummary,
  onSaved?: () => void,
): (patch: ItemPatch) => Promise<void> {
  const { item, reviews, currentMonth } = summary
  const { formatAmount } = useFormatter()
  const confirm = useConfirm()
  const runAction = useRunAction()

  async function confirmPlan(plan: ItemEditPlan): Promise<boolean> {
    const droppedText = describeDroppedRecords(plan)

    if (plan.item.type !== item.type) {
      const { totalPaidMinor } = calculateItemMetrics(plan.item, reviews, currentMonth)
      const sentences = [
        `Total paid will be ${formatAmount(totalPaidMinor)}.`,
        item.disposal && 'It will no longer count as sold or gone.',
        droppedText && `This removes ${droppedText}.`,
      ]
      const message = sentences.filter(Boolean).join(' ')
      return confirm({
        title: `Change to a ${plan.item.type}?`,
        message,
        confirmLabel: 'Change type',
      })
    }

    if (droppedText === '') return true
    return confirm({
      title: `Remove ${droppedText}?`,
      message: 'With this change, those months no longer count for this item.',
      confirmLabel: 'Remove and save',
      isDestructive: true,
    })
  }

  return async (patch) => {
    if (!(await confirmPlan(planItemEdit(item, reviews, patch)))) return
    const result = await runAction((context) => updateItem(context, item.id, patch))
    if (result.success) onSaved?.()
  }
}

function describeDroppedRecords(plan: ItemEditPlan): string {
  return formatNonZeroCounts([
    { count: plan.droppedReviews.length, noun: 'review' },
    { count: plan.droppedBillingChangeCount, noun: 'billing change' },
    { count: plan.droppedExtraCostCount, noun: 'extra cost' },
  ])
}
