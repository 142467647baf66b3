import { type ReactNode, useState } from 'react'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { AppButton } from '@/shared/components/controls/AppButton'
import { ButtonRow } from '@/shared/components/controls/ButtonRow'
import { useSaveItemEdit } from '../hooks/useSaveItemEdit'
import { DisposalSheet } from './DisposalSheet'
import { ExtraCostSheet } from './ExtraCostSheet'

export function PurchaseActions({ summary }: { summary: ItemSummary }): ReactNode {
  const savePatch = useSaveItemEdit(summary)
  const [openSheet, setOpenSheet] = useState<'extraCost' | 'disposal' | null>(null)
  const sheetProps = { summary, onClose: () => setOpenSheet(null) }

  return (
    <>
      <ButtonRow>
        <AppButton tone="neutral" label="Add a cost" onPress={() => setOpenSheet('extraCost')} />
        <AppButton tone="neutral" label="Sold or gone" onPress={() => setOpenSheet('disposal')} />
        {summary.item.disposal && (
          <AppButton
            tone="neutral"
            label="I still have it"
            onPress={() => savePatch({ disposal: null })}
          />
        )}
      </ButtonRow>
      {openSheet === 'extraCost' && <ExtraCostSheet {...sheetProps} />}
      {openSheet === 'disposal' && <DisposalSheet {...sheetProps} />}
    </>
  )
}
