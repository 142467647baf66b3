import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import {
  createEmptyFormValues,
  type ItemFormOutput,
  toNewItemFields,
} from '@/core/domain/item/item.form'
import { listPastUsage } from '@/core/domain/review/review.backfill'
import { createItem } from '@/core/services/item.service'
import { AppButton } from '@/shared/components/controls/AppButton'
import { TextButton } from '@/shared/components/controls/TextButton'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { useCategory } from '@/shared/hooks/useCategory'
import { useExclusiveCallback } from '@/shared/hooks/useExclusiveCallback'
import { useRunAction } from '@/shared/hooks/useRunAction'
import { closeScreen, type NewItemParams } from '@/shared/navigation'
import { useAppStore, useOverlayStore } from '@/shared/store/stores'
import { ItemFormFields } from './components/ItemFormFields'
import { PastUsageField } from './components/PastUsageField'
import { useDiscardGuard } from './hooks/useDiscardGuard'
import { useItemForm } from './hooks/useItemForm'

export function NewItemScreen(): ReactNode {
  const { price = '', target = '', categoryId = null } = useLocalSearchParams<NewItemParams>()
  const currentDate = useAppStore((state) => state.currentDate)
  const currentMonth = useAppStore((state) => state.currentMonth)
  const showMessage = useOverlayStore((state) => state.showMessage)
  const runAction = useRunAction()
  const emptyValues = createEmptyFormValues(currentDate)
  const { control, handleSubmit, reset, formState } = useItemForm({
    ...emptyValues,
    priceMinor: price,
    targetMonthlyMinor: target,
    categoryId: useCategory(categoryId)?.id ?? null,
  })
  const { isLeaving, leaveScreen } = useDiscardGuard(formState.isDirty)
  // As the form's key, it returns the scroll position and open pickers to their initial state.
  const [addedCount, setAddedCount] = useState(0)

  function startNextItem({ type, categoryId }: ItemFormOutput): void {
    reset({ ...emptyValues, type, categoryId })
    setAddedCount(addedCount + 1)
  }

  const submitForm = useExclusiveCallback((onSaved: (output: ItemFormOutput) => void) =>
    handleSubmit(async (output) => {
      if (isLeaving) return
      const fields = toNewItemFields(output)
      const pastUsage = listPastUsage(fields, output.usagePattern, currentMonth)
      const result = await runAction((context) => createItem(context, fields, pastUsage))
      if (!result.success) return
      showMessage(`${fields.name} added`)
      onSaved(output)
    })(),
  )

  return (
    <ScreenLayout
      header={<ScreenHeader title="New item" leading="close" />}
      footer={
        <>
          <AppButton label="Save" onPress={() => submitForm(() => leaveScreen(closeScreen))} />
          <TextButton label="Save and add another" onPress={() => submitForm(startNextItem)} />
        </>
      }
    >
      <ItemFormFields key={addedCount} control={control}>
        <PastUsageField control={control} />
      </ItemFormFields>
    </ScreenLayout>
  )
}
