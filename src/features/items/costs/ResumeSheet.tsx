import type { ReactNode } from 'react'
import {
  addPause,
  findResumeError,
  type Pause,
  removePause,
} from '@/core/domain/billing/billing.pause'
import { addMonths } from '@/core/domain/month/month'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { MonthSheet } from './MonthSheet'

interface ResumeSheetProps extends ItemSheetProps {
  pause: Pause
}

export function ResumeSheet({ pause, ...sheetProps }: ResumeSheetProps): ReactNode {
  const { item, currentMonth } = sheetProps.summary
  const unpausedItem = { ...item, ...removePause(item, pause) }

  return (
    <MonthSheet
      {...sheetProps}
      title="Resume"
      explanation="Billing starts again at the last price, and your streak carries on."
      label="First month"
      submitLabel="Resume"
      defaultMonth={pause.month < currentMonth ? currentMonth : addMonths(pause.month, 1)}
      findError={(resumeMonth) => findResumeError(unpausedItem, { ...pause, resumeMonth })}
      buildPatch={(resumeMonth) => addPause(unpausedItem, { ...pause, resumeMonth })}
    />
  )
}
