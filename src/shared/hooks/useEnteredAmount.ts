import { useMemo } from 'react'
import { createAmountTextSchema } from '@/core/domain/money/money.schema'
import { useFormatter } from '../providers/FormatterProvider'

interface EnteredAmount {
  /** `null` while the text is empty or invalid. */
  amountMinor: number | null
  /** Set for text that is invalid and not empty. */
  error?: string
}

/** Parses an amount field's text as it is typed. */
export function useEnteredAmount(text: string): EnteredAmount {
  const { decimalSeparator } = useFormatter()
  const schema = useMemo(() => createAmountTextSchema(decimalSeparator), [decimalSeparator])
  const { data, error } = schema.safeParse(text)
  return { amountMinor: data ?? null, error: text === '' ? undefined : error?.issues[0]?.message }
}
