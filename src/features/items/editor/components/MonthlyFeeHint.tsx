import type { ReactNode } from 'react'
import { calculateMonthlyFee } from '@/core/domain/billing/billing.periods'
import { HintText } from '@/shared/components/text/HintText'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useEnteredPlan } from '../hooks/useEnteredPlan'
import type { ItemControlProps } from '../hooks/useItemForm'

export function MonthlyFeeHint({ control }: ItemControlProps): ReactNode {
  const { formatAmount } = useFormatter()
  const plan = useEnteredPlan(control)
  if (!plan || plan.intervalMonths === 1) return null

  return <HintText>That is {formatAmount(calculateMonthlyFee(plan))} a month</HintText>
}
