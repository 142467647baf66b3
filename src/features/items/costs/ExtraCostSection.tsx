import { type ReactNode, useState } from 'react'
import type { ExtraCost } from '@/core/domain/item/item.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { toMonthIndex } from '@/core/domain/month/month'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { PagedList } from '@/shared/components/layout/PagedList'
import { ValueRow } from '@/shared/components/layout/ValueRow'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { ExtraCostSheet } from './ExtraCostSheet'

export function ExtraCostSection({ summary }: { summary: ItemSummary }): ReactNode {
  const { formatAmount, formatShortMonth } = useFormatter()
  const [editedCost, setEditedCost] = useState<ExtraCost | null>(null)
  const newestFirst = [...summary.item.extraCosts].sort(
    (first, second) => toMonthIndex(second.month) - toMonthIndex(first.month),
  )

  return (
    <ContentSection title="Extra costs">
      <PagedList
        entries={newestFirst}
        initialCount={5}
        renderEntries={(costs) => (
          <DividedRows>
            {costs.map((cost) => (
              <ValueRow
                key={cost.id}
                label={`${cost.label || 'Extra cost'}, ${formatShortMonth(cost.month)}`}
                value={formatAmount(cost.amountMinor)}
                onPress={() => setEditedCost(cost)}
              />
            ))}
          </DividedRows>
        )}
      />
      {editedCost && (
        <ExtraCostSheet summary={summary} cost={editedCost} onClose={() => setEditedCost(null)} />
      )}
    </ContentSection>
  )
}
