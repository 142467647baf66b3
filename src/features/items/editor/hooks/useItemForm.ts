import { zodResolver } from '@hookform/resolvers/zod'
import { useMemo } from 'react'
import { type Control, useForm, type UseFormReturn } from 'react-hook-form'
import {
  createItemFormSchema,
  type ItemFormOutput,
  type ItemFormSchema,
  type ItemFormValues,
} from '@/core/domain/item/item.form'
import type { Item } from '@/core/domain/item/item.schema'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'

export interface ItemControlProps {
  control: Control<ItemFormValues, unknown, ItemFormOutput>
}

export function useItemFormSchema(storedItem?: Item): ItemFormSchema {
  const { decimalSeparator } = useFormatter()
  const currentDate = useAppStore((state) => state.currentDate)
  return useMemo(
    () => createItemFormSchema(decimalSeparator, currentDate, storedItem),
    [decimalSeparator, currentDate, storedItem],
  )
}

export function useItemForm(
  defaultValues: ItemFormValues,
  storedItem?: Item,
): UseFormReturn<ItemFormValues, unknown, ItemFormOutput> {
  return useForm({ defaultValues, resolver: zodResolver(useItemFormSchema(storedItem)) })
}
