import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { type CostLine, listCostLines } from '@/core/domain/item/item.breakdown'
import { AppButton } from '@/shared/components/controls/AppButton'
import { DividedRows } from '@/shared/components/layout/DividedRows'
import { SummaryPanel } from '@/shared/components/layout/SummaryPanel'
import { ValueRow } from '@/shared/components/layout/ValueRow'
import { AppSheet } from '@/shared/components/sheet/AppSheet'
import { AppText } from '@/shared/components/text/AppText'
import { formatCount } from '@/shared/format/phrases'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import type { ItemSheetProps } from '../../components/itemSheet.props'

const LINE_LABELS = {
  price: 'Price',
  extraCosts: 'Extra costs',
  prepaid: 'Paid for months to come',
  proceeds: 'Sold for',
  profit: 'Profit, not counted',
}

export function CostExplanationSheet({ summary, onClose }: ItemSheetProps): ReactNode {
  const { item, metrics, currentMonth } = summary
  const { formatAmount } = useFormatter()
  const lines = listCostLines(item, currentMonth)

  function getLineLabel(line: CostLine): string {
    if (line.kind !== 'charges') return LINE_LABELS[line.kind]
    return `${formatCount(line.chargeCount, 'charge')} of ${formatAmount(line.priceMinor)}`
  }

  return (
    <AppSheet
      title="Cost per used month"
      footer={<AppButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        What this has cost you, spread over the months you used it.{' '}
        {metrics.monthsUsed === 0
          ? 'It appears after the first used month.'
          : 'The more months you use it, the lower it is.'}
      </AppText>
      <SummaryPanel style={styles.panel}>
        <DividedRows>
          {lines.map((line, index) => (
            <ValueRow
              key={index}
              label={getLineLabel(line)}
              value={formatAmount(line.amountMinor)}
            />
          ))}
          {lines.length > 1 && (
            <ValueRow label="Cost so far" value={formatAmount(metrics.netCostMinor)} />
          )}
          <ValueRow label="Divided by months used" value={String(metrics.monthsUsed)} />
          <ValueRow label="Per used month" value={formatAmount(metrics.actualMonthlyMinor)} />
        </DividedRows>
      </SummaryPanel>
    </AppSheet>
  )
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.sm, paddingVertical: spacing.xs },
})
