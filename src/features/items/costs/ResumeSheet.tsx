import type { ReactNode } from 'react'
import { findResumeError, resumeSubscription } from '@/core/domain/billing/billing.lifecycle'
import { addMonths, type Month } from '@/core/domain/month/month'
import type { ItemSheetProps } from '../components/itemSheet.props'
import { MonthSheet } from './MonthSheet'

interface ResumeSheetProps extends ItemSheetProps {
  pauseMonth: Month
}

export function ResumeSheet({ pauseMonth, ...sheetProps }: ResumeSheetProps): ReactNode {
  const { item, currentMonth } = sheetProps.summary
  return (
    <MonthSheet
      {...sheetProps}
      title="Resume"
      explanation="Billing starts again at the last price, and your streak carries on."
      label="First month"
      submitLabel="Resume"
      defaultMonth={pauseMonth < currentMonth ? currentMonth : addMonths(pauseMonth, 1)}
      findError={(month) => findResumeError(item, pauseMonth, month)}
      buildPatch={(month) => resumeSubscription(item, month)}
    />
  )
}
