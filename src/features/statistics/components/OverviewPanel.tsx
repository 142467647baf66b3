import type { ReactNode } from 'react'
import type { Overview } from '@/core/domain/statistics/statistics.overview'
import { SummaryPanel } from '@/shared/components/layout/SummaryPanel'
import { AppText } from '@/shared/components/text/AppText'
import { FigureColumns } from '@/shared/components/text/FigureColumns'
import { MainFigure } from '@/shared/components/text/MainFigure'
import { useFormatter } from '@/shared/providers/FormatterProvider'

export function OverviewPanel({ overview }: { overview: Overview }): ReactNode {
  const { formatAmount } = useFormatter()
  return (
    <SummaryPanel>
      <MainFigure label="Total spent to date" value={formatAmount(overview.totalPaidMinor)} />
      <FigureColumns
        figures={[
          { label: 'Average per item', value: formatAmount(overview.averagePerItemMinor) },
          { label: 'Average per used month', value: formatAmount(overview.averageMonthlyMinor) },
        ]}
      />
      {overview.recoveredMinor > 0 && (
        <AppText variant="small" color="success" align="center">
          {formatAmount(overview.recoveredMinor)} recovered from sales
        </AppText>
      )}
    </SummaryPanel>
  )
}
