import { useWatch } from 'react-hook-form'
import { intervalTextSchema } from '@/core/domain/billing/billing.form'
import type { BillingPlan } from '@/core/domain/billing/billing.periods'
import { useEnteredAmount } from '@/shared/hooks/useEnteredAmount'
import type { ItemControlProps } from './useItemForm'

/** The price and interval as typed so far, or `null` while either is invalid. */
export function useEnteredPlan(control: ItemControlProps['control']): BillingPlan | null {
  const [type, priceText, intervalText] = useWatch({
    control,
    name: ['type', 'priceMinor', 'billingIntervalMonths'],
  })
  const priceMinor = useEnteredAmount(priceText).amountMinor
  const intervalMonths = type === 'purchase' ? 1 : intervalTextSchema.safeParse(intervalText).data
  return priceMinor === null || intervalMonths === undefined ? null : { priceMinor, intervalMonths }
}
