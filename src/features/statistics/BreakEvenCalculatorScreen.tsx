import { type ReactNode, useState } from 'react'
import { calculateBreakEven } from '@/core/domain/forecast/forecast.breakEven'
import { estimateCategoryUsage } from '@/core/domain/forecast/forecast.usage'
import { MONTHS_PER_YEAR } from '@/core/domain/month/month'
import { CategoryField } from '@/shared/components/category/CategoryField'
import { AppButton } from '@/shared/components/controls/AppButton'
import { AmountField } from '@/shared/components/form/AmountField'
import { FormScrollView } from '@/shared/components/form/FormScrollView'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { HintText } from '@/shared/components/text/HintText'
import { formatCount } from '@/shared/format/phrases'
import { useEnteredAmount } from '@/shared/hooks/useEnteredAmount'
import { replaceWithNewItem } from '@/shared/navigation'
import { useAppStore } from '@/shared/store/stores'
import { BreakEvenPanel } from './components/BreakEvenPanel'
import { UsedMonthsStepper } from './components/UsedMonthsStepper'

export function BreakEvenCalculatorScreen(): ReactNode {
  const summaries = useAppStore((state) => state.summaries)
  const [priceText, setPriceText] = useState('')
  const [targetText, setTargetText] = useState('')
  const [categoryId, setCategoryId] = useState<string | null>(null)
  const [usedMonthsPerYear, setUsedMonthsPerYear] = useState(MONTHS_PER_YEAR)
  const price = useEnteredAmount(priceText)
  const target = useEnteredAmount(targetText)
  const breakEven =
    price.amountMinor === null || target.amountMinor === null
      ? null
      : calculateBreakEven(price.amountMinor, target.amountMinor, usedMonthsPerYear)

  function selectCategory(newCategoryId: string | null): void {
    setCategoryId(newCategoryId)
    const estimate = newCategoryId === null ? null : estimateCategoryUsage(summaries, newCategoryId)
    if (estimate !== null) setUsedMonthsPerYear(Math.max(1, estimate))
  }

  function continueToEditor(): void {
    replaceWithNewItem({ price: priceText, target: targetText, categoryId: categoryId ?? '' })
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title="Is it worth it?" leading="back" />}
      footer={<AppButton label="Add as an item" disabled={!breakEven} onPress={continueToEditor} />}
    >
      <FormScrollView>
        <BreakEvenPanel breakEven={breakEven} />
        <AmountField label="Price" value={priceText} onChange={setPriceText} error={price.error} />
        <AmountField
          label="Target monthly cost"
          value={targetText}
          onChange={setTargetText}
          error={target.error}
        />
        <UsedMonthsStepper value={usedMonthsPerYear} onChange={setUsedMonthsPerYear} />
        <CategoryField value={categoryId} onChange={selectCategory} />
        <HintText>
          {categoryId === null
            ? 'Choose a category to start from how much you use the things in it.'
            : describeEstimate(estimateCategoryUsage(summaries, categoryId))}
        </HintText>
      </FormScrollView>
    </ScreenLayout>
  )
}

function describeEstimate(usedMonthsPerYear: number | null): string {
  if (usedMonthsPerYear === null) return 'This category has too few reviews to suggest a number.'
  return `You use the things in this category about ${formatCount(usedMonthsPerYear, 'month')} a year.`
}
