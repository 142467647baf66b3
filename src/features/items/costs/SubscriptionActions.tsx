import { type ReactNode, useState } from 'react'
import { findResumablePause } from '@/core/domain/billing/billing.pause'
import { findNextChargeMonth } from '@/core/domain/billing/billing.periods'
import { getOwnershipStatus } from '@/core/domain/item/item.ownership'
import { getEndMonth } from '@/core/domain/item/item.schema'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { AppButton } from '@/shared/components/controls/AppButton'
import { ButtonRow } from '@/shared/components/controls/ButtonRow'
import { CancelSheet } from './CancelSheet'
import { ExtraCostSheet } from './ExtraCostSheet'
import { PauseSheet } from './PauseSheet'
import { RestartSheet } from './RestartSheet'
import { ResumeSheet } from './ResumeSheet'

type SheetName = 'extraCost' | 'pause' | 'resume' | 'cancel' | 'restart'

export function SubscriptionActions({ summary }: { summary: ItemSummary }): ReactNode {
  const { item, currentMonth } = summary
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null)
  const sheetProps = { summary, onClose: () => setOpenSheet(null) }
  const endMonth = getEndMonth(item)
  const isEnded = getOwnershipStatus(item, currentMonth) === 'ended'
  const hasNextCharge = findNextChargeMonth(item, currentMonth) !== null
  const pause = isEnded ? undefined : findResumablePause(item, currentMonth)

  function renderButton(label: string, sheetName: SheetName): ReactNode {
    return <AppButton tone="neutral" label={label} onPress={() => setOpenSheet(sheetName)} />
  }

  return (
    <>
      <ButtonRow>
        {renderButton('Add a cost', 'extraCost')}
        {!pause && hasNextCharge && renderButton('Pause', 'pause')}
        {pause && renderButton('Resume', 'resume')}
        {(endMonth === null || hasNextCharge) && renderButton('Mark as cancelled', 'cancel')}
        {endMonth !== null && renderButton('Restart', 'restart')}
      </ButtonRow>
      {openSheet === 'extraCost' && <ExtraCostSheet {...sheetProps} />}
      {openSheet === 'pause' && <PauseSheet {...sheetProps} />}
      {openSheet === 'resume' && pause && <ResumeSheet {...sheetProps} pause={pause} />}
      {openSheet === 'cancel' && <CancelSheet {...sheetProps} />}
      {openSheet === 'restart' && endMonth !== null && (
        <RestartSheet {...sheetProps} endMonth={endMonth} />
      )}
    </>
  )
}
