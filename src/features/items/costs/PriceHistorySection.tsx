import { type ReactNode, useState } from 'react'
import { listBillingHistory } from '@/core/domain/billing/billing.periods'
import type { BillingChange } from '@/core/domain/item/item.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { PagedList } from '@/shared/components/layout/PagedList'
import { ValueRow } from '@/shared/components/layout/ValueRow'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { PauseSheet } from './PauseSheet'
import { PriceSheet } from './PriceSheet'

export function PriceHistorySection({ summary }: { summary: ItemSummary }): ReactNode {
  const { formatPlan, formatShortMonth } = useFormatter()
  const [editedEntry, setEditedEntry] = useState<BillingChange | null>(null)
  const sheetProps = { summary, onClose: () => setEditedEntry(null) }

  return (
    <ContentSection title="Price history">
      <PagedList
        entries={listBillingHistory(summary.item).reverse()}
        initialCount={5}
        renderEntries={(entries) => (
          <DividedRows>
            {entries.map((entry) => (
              <ValueRow
                key={entry.month}
                label={`From ${formatShortMonth(entry.month)}`}
                value={entry.kind === 'pause' ? 'Paused' : formatPlan(entry)}
                onPress={() => setEditedEntry(entry)}
              />
            ))}
          </DividedRows>
        )}
      />
      {editedEntry?.kind === 'price' && <PriceSheet {...sheetProps} entry={editedEntry} />}
      {editedEntry?.kind === 'pause' && (
        <PauseSheet {...sheetProps} pauseMonth={editedEntry.month} />
      )}
    </ContentSection>
  )
}
