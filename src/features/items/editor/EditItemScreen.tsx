import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { correctPlan } from '@/core/domain/billing/billing.changes'
import { arePlansEqual, getBillingPlan } from '@/core/domain/billing/billing.periods'
import { type EditorFields, toFormValues } from '@/core/domain/item/item.form'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { getMonthOfDate } from '@/core/domain/month/month'
import { deleteItem } from '@/core/services/item.service'
import { AppButton } from '@/shared/components/controls/AppButton'
import { IconAction } from '@/shared/components/controls/IconAction'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { formatCount } from '@/shared/format/phrases'
import { useConfirm } from '@/shared/hooks/useConfirm'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { closeScreen } from '@/shared/navigation'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { ItemNotFound } from '../components/ItemNotFound'
import { useRouteSummary } from '../hooks/useRouteSummary'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'
import { ItemFormFields } from './components/ItemFormFields'
import { type PlanEdit, PlanEditSheet } from './components/PlanEditSheet'
import { useDiscardGuard } from './hooks/useDiscardGuard'
import { useItemForm } from './hooks/useItemForm'

export function EditItemScreen(): ReactNode {
  // Read once, so that the form stays on screen while a deletion navigates away.
  const [summary] = useState(useRouteSummary())
  return summary ? <ItemEditor summary={summary} /> : <ItemNotFound />
}

function ItemEditor({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, reviews, currentMonth } = summary
  const { decimalSeparator } = useFormatter()
  const confirm = useConfirm()
  const runAction = useRunAction()
  const { control, handleSubmit, formState } = useItemForm(
    toFormValues(item, currentMonth, decimalSeparator),
    item,
  )
  const { isLeaving, leaveScreen } = useDiscardGuard(formState.isDirty)
  const [planEdit, setPlanEdit] = useState<PlanEdit | null>(null)
  const savePatch = useSaveItemEdit(summary, () => leaveScreen(closeScreen))

  async function saveFields(fields: EditorFields): Promise<void> {
    if (isLeaving) return
    if (item.type === 'purchase' || fields.type === 'purchase') return savePatch(fields)

    const { priceMinor, billingIntervalMonths: intervalMonths, ...otherFields } = fields
    const plan = { priceMinor, intervalMonths }
    const isPlanChanged = !arePlansEqual(plan, getBillingPlan(item, currentMonth))
    const hasPastMonths = getMonthOfDate(fields.startDate) < currentMonth

    if (isPlanChanged && hasPastMonths) setPlanEdit({ plan, otherFields })
    else await savePatch({ ...otherFields, ...correctPlan(item, currentMonth, plan) })
  }

  async function deleteIfConfirmed(): Promise<void> {
    const reviewsText =
      reviews.length > 0 ? ` and its ${formatCount(reviews.length, 'review')}` : ''
    const isConfirmed = await confirm({
      title: `Delete ${item.name}?`,
      message: `This removes the item${reviewsText}. It cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (!isConfirmed) return
    const result = await runAction((context) => deleteItem(context, item.id))
    if (result.success) leaveScreen(() => router.dismissAll())
  }

  const submitForm = useExclusiveCallback(handleSubmit(saveFields))

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Edit item" leading="close">
          <IconAction icon="trash-can-outline" label="Delete item" onPress={deleteIfConfirmed} />
        </ScreenHeader>
      }
      footer={<AppButton label="Save" onPress={submitForm} />}
    >
      <ItemFormFields control={control} />
      {planEdit && !isLeaving && (
        <PlanEditSheet
          summary={summary}
          edit={planEdit}
          onSave={savePatch}
          onClose={() => setPlanEdit(null)}
        />
      )}
    </ScreenLayout>
  )
}
