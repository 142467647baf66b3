import { type ReactNode, useState } from 'react'
import {
  addBillingChanges,
  correctPlan,
  findNewChangeError,
} from '@/core/domain/billing/billing.changes'
import { type BillingPlan, findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import { getLatestMonth } from '@/core/domain/item/item.ownership'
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
  const planText = useFormatter().formatPlan(plan)
  const [isCorrection, setIsCorrection] = useState(false)
  const [month, setMonth] = useState(
    findNextChargeMonth(item, currentMonth) ?? getLatestMonth(item, currentMonth),
  )
  const monthError = findNewChangeError(item, month)

  async function savePlan(): Promise<void> {
    if (isCorrection)
      return onSave({ ...otherFields, ...correctPlan(summary.item, currentMonth, plan) })
    if (monthError === null)
      await onSave({
        ...otherFields,
        ...addBillingChanges(item, [{ kind: 'price', month, ...plan }]),
      })
  }

  return (
    <FormSheet title="Did the price change?" isDirty={false} onSubmit={savePlan} onClose={onClose}>
      <ChoiceChips options={REASON_OPTIONS} value={isCorrection} onChange={setIsCorrection} />
      {isCorrection ? (
        <HintText>Past charges at the old price will count as {planText}.</HintText>
      ) : (
        <>
          <MonthField
            label="New price from"
            value={month}
            onChange={setMonth}
            error={monthError ?? undefined}
          />
          <HintText>
            From then on it is billed at {planText}. Earlier charges stay as they were.
          </HintText>
        </>
      )}
    </FormSheet>
  )
}
