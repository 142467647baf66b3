import { type ReactNode, useState } from 'react'
import {
  correctPlan,
  editBillingEvents,
  findNewChangeError,
} from '@/core/domain/billing/billing.changes'
import { type BillingPlan, findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import { planItemEdit } from '@/core/domain/item/item.edit'
import { calculateItemMetrics } from '@/core/domain/item/item.metrics'
import { getLatestMonth, isMonthOwned } from '@/core/domain/item/item.ownership'
import type { ItemPatch } from '@/core/domain/item/item.schema'
import { ChoiceChips } from '@/shared/components/controls/ChoiceChips'
import { MonthField } from '@/shared/components/form/MonthField'
import { FormSheet } from '@/shared/components/sheet/FormSheet'
import { HintText } from '@/shared/components/text/HintText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import type { ItemSheetProps } from '../../components/itemSheet.props'

const REASON_OPTIONS = [
  { value: false, label: 'The price changed' },
  { value: true, label: 'I entered it wrongly' },
]

export interface PlanEdit {
  plan: BillingPlan
  /** The rest of the form, which is saved together with the plan. */
  otherFields: ItemPatch
}

interface PlanEditSheetProps extends ItemSheetProps {
  edit: PlanEdit
  onSave: (patch: ItemPatch) => Promise<void>
}

/** Asks whether an edited fee is a price change or a correction of past charges. */
export function PlanEditSheet({
  summary,
  edit: { plan, otherFields },
  onSave,
  onClose,
}: PlanEditSheetProps): ReactNode {
  const { currentMonth } = summary
  const item = { ...summary.item, ...otherFields }
  const { formatAmount, formatPlan } = useFormatter()
  const nextChargeMonth = findNextChargeMonth(item, currentMonth)
  const [isCorrection, setIsCorrection] = useState(nextChargeMonth === null)
  const [month, setMonth] = useState(nextChargeMonth ?? getLatestMonth(item, currentMonth))
  const monthError = isCorrection ? null : findNewChangeError(item, month)

  // The earlier of the two starts precedes both `month` and the stored billing changes.
  const earlierItem = item.startDate < summary.item.startDate ? item : summary.item

  function buildPatch(): ItemPatch {
    const billingPatch = isCorrection
      ? correctPlan(summary.item, currentMonth, plan)
      : editBillingEvents(earlierItem, [{ kind: 'price', month, ...plan }])
    return { ...otherFields, ...billingPatch }
  }

  function describeEffect(): string {
    const { totalPaidMinor } = calculateItemMetrics(
      planItemEdit(item, [], buildPatch()).item,
      [],
      currentMonth,
    )
    const totalText = `Total paid to date will be ${formatAmount(totalPaidMinor)}.`
    if (isCorrection) {
      return `Past charges at the old price will count as ${formatPlan(plan)}. ${totalText}`
    }

    const pauseText = isMonthOwned(item, month) ? '' : ', which ends its pause'
    return `From then on it is billed at ${formatPlan(plan)}${pauseText}. ${totalText}`
  }

  async function savePlan(): Promise<void> {
    if (monthError === null) await onSave(buildPatch())
  }

  return (
    <FormSheet title="Did the price change?" isDirty={false} onSubmit={savePlan} onClose={onClose}>
      <ChoiceChips options={REASON_OPTIONS} value={isCorrection} onChange={setIsCorrection} />
      {!isCorrection && (
        <MonthField
          label="New price from"
          value={month}
          onChange={setMonth}
          error={monthError ?? undefined}
        />
      )}
      {monthError === null && <HintText>{describeEffect()}</HintText>}
    </FormSheet>
  )
}
