import { type ReactNode, useState } from 'react'
import { type BillingEvent, listBillingEvents } from '@/core/domain/billing/billing.changes'
import { findPause } from '@/core/domain/billing/billing.pause'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { PagedList } from '@/shared/components/layout/PagedList'
import { ValueRow } from '@/shared/components/layout/ValueRow'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { PauseSheet } from './PauseSheet'
import { PriceSheet } from './PriceSheet'

const PAUSE_LABELS = { pause: 'Paused', resume: 'Resumed' }

export function PriceHistorySection({ summary }: { summary: ItemSummary }): ReactNode {
  const { formatPlan, formatShortMonth } = useFormatter()
  const [editedEntry, setEditedEntry] = useState<BillingEvent | null>(null)
  const sheetProps = { summary, onClose: () => setEditedEntry(null) }

  return (
    <ContentSection title="Price history">
      <PagedList
        entries={listBillingEvents(summary.item).reverse()}
        initialCount={5}
        renderEntries={(entries) => (
          <DividedRows>
            {entries.map((entry) => (
              <ValueRow
                key={entry.month}
                label={`From ${formatShortMonth(entry.month)}`}
                value={entry.kind === 'price' ? formatPlan(entry) : PAUSE_LABELS[entry.kind]}
                onPress={() => setEditedEntry(entry)}
              />
            ))}
          </DividedRows>
        )}
      />
      {editedEntry?.kind === 'price' && <PriceSheet {...sheetProps} entry={editedEntry} />}
      {editedEntry && editedEntry.kind !== 'price' && (
        <PauseSheet {...sheetProps} pause={findPause(summary.item, editedEntry.month)} />
      )}
    </ContentSection>
  )
}
