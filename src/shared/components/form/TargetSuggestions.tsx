import type { ReactNode } from 'react'
import type { BillingPlan } from '@/core/domain/billing/billing.periods'
import {
  PURCHASE_TARGET_YEAR_COUNTS,
  SUBSCRIPTION_TARGET_MONTH_COUNTS,
  suggestPurchaseTarget,
  suggestSubscriptionTarget,
} from '@/core/domain/forecast/forecast.target'
import type { ItemType } from '@/core/domain/item/item.schema'
import { formatCount } from '@/shared/format/phrases'
import { useEnteredAmount } from '@/shared/hooks/useEnteredAmount'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { ChipRow } from '../controls/ChipRow'
import type { Option } from '../controls/ChoiceChips'
import { PillChip } from '../controls/PillChip'
import type { FieldProps } from './field.props'

interface TargetSuggestionsProps extends FieldProps<string> {
  type: ItemType
  plan: BillingPlan
}

/** Chips that fill a target field from the expected amount of use. */
export function TargetSuggestions({
  type,
  plan,
  value,
  onChange,
}: TargetSuggestionsProps): ReactNode {
  const { formatAmountInput } = useFormatter()
  const targetMinor = useEnteredAmount(value).amountMinor

  return (
    <ChipRow isScrollable>
      {listSuggestions(type, plan).map((suggestion) => (
        <PillChip
          key={suggestion.label}
          role="radio"
          label={suggestion.label}
          isSelected={suggestion.value === targetMinor}
          onPress={() => onChange(formatAmountInput(suggestion.value))}
        />
      ))}
    </ChipRow>
  )
}

function listSuggestions(type: ItemType, plan: BillingPlan): Option<number>[] {
  if (type === 'purchase') {
    return PURCHASE_TARGET_YEAR_COUNTS.map((yearCount) => ({
      label: formatCount(yearCount, 'year'),
      value: suggestPurchaseTarget(plan.priceMinor, yearCount),
    }))
  }
  return SUBSCRIPTION_TARGET_MONTH_COUNTS.map((monthCount) => ({
    label: `${monthCount} months a year`,
    value: suggestSubscriptionTarget(plan, monthCount),
  }))
}
