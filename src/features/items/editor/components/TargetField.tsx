import type { ReactNode } from 'react'
import { type BillingPlan, calculateMonthlyFee } from '@/core/domain/billing/billing.periods'
import { countUsedMonthsToTarget } from '@/core/domain/forecast/forecast.target'
import type { ItemType } from '@/core/domain/item/item.schema'
import { NoticeCard } from '@/shared/components/feedback/NoticeCard'
import { AmountField } from '@/shared/components/form/AmountField'
import type { FieldProps } from '@/shared/components/form/field.props'
import { TargetSuggestions } from '@/shared/components/form/TargetSuggestions'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useEnteredAmount } from '@/shared/hooks/useEnteredAmount'
import { useEnteredPlan } from '../hooks/useEnteredPlan'
import type { ItemControlProps } from '../hooks/useItemForm'

interface TargetFieldProps extends ItemControlProps, FieldProps<string> {
  type: ItemType
}

export function TargetField({ control, type, ...fieldProps }: TargetFieldProps): ReactNode {
  const plan = useEnteredPlan(control)
  const targetMinor = useEnteredAmount(fieldProps.value).amountMinor

  return (
    <AmountField label="Target monthly cost" {...fieldProps}>
      {plan && <TargetSuggestions type={type} plan={plan} {...fieldProps} />}
      <TargetHint type={type} plan={plan} targetMinor={targetMinor} />
    </AmountField>
  )
}

interface TargetHintProps {
  type: ItemType
  plan: BillingPlan | null
  targetMinor: number | null
}

function TargetHint({ type, plan, targetMinor }: TargetHintProps): ReactNode {
  if (!plan) return <HintText>What a month of use is worth to you</HintText>
  if (targetMinor === null) {
    return <HintText>Enter an amount, or choose how much you expect to use it</HintText>
  }

  if (type === 'purchase') {
    const usedMonthCount = countUsedMonthsToTarget(plan.priceMinor, targetMinor)
    return <HintText>Reached after {formatCount(usedMonthCount, 'used month')}</HintText>
  }
  if (calculateMonthlyFee(plan) <= targetMinor) return null
  return (
    <NoticeCard
      icon="alert-outline"
      text="The monthly fee is above this target, so at this price the goal can never be reached."
    />
  )
}
