import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PlannedItem, SkippedRow } from '@/core/domain/csv/csv.plan'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
import type { Formatter } from '@/shared/format/formatter'
import { formatCount } from '@/shared/format/phrases'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'

export function PlannedItemRow({ item }: { item: PlannedItem }): ReactNode {
  const formatter = useFormatter()
  const { name, type, priceMinor, billingIntervalMonths: intervalMonths, note } = item.fields
  const remark = describeAdjustment(item, formatter)

  return (
    <View accessible style={styles.row}>
      <SplitRow>
        <AppText variant="bodyBold">{name}</AppText>
        <AppText variant="bodyBold">
          {type === 'purchase'
            ? formatter.formatAmount(priceMinor)
            : formatter.formatPlan({ priceMinor, intervalMonths })}
        </AppText>
      </SplitRow>
      <AppText variant="label" color="secondaryText">
        {listDetails(item, formatter).join(' · ')}
      </AppText>
      {note !== null && (
        <AppText variant="label" color="secondaryText" numberOfLines={1}>
          {note}
        </AppText>
      )}
      {remark !== null && (
        <AppText variant="label" color="warning">
          {remark}
        </AppText>
      )}
    </View>
  )
}

export function SkippedItemRow({ row }: { row: SkippedRow }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodyBold" numberOfLines={1}>
        {row.name === '' ? `Row ${row.rowNumber}` : `Row ${row.rowNumber}: ${row.name}`}
      </AppText>
      <AppText variant="label" color="warning">
        {row.reason}
      </AppText>
    </View>
  )
}

function listDetails(
  { fields, categoryName }: PlannedItem,
  { formatAmount, formatDate, formatShortMonth }: Formatter,
): string[] {
  const { type, startDate, endDate, disposal } = fields
  return [
    `${type === 'purchase' ? 'Bought' : 'Started'} ${formatDate(startDate)}`,
    endDate && `Until ${formatDate(endDate)}`,
    `Target ${formatAmount(fields.targetMonthlyMinor)}`,
    categoryName,
    disposal &&
      `Sold for ${formatAmount(disposal.proceedsMinor)} in ${formatShortMonth(disposal.month)}`,
    fields.archived ? 'Archived' : null,
  ].filter((detail) => detail !== null)
}

function describeAdjustment(
  { fields, source, convertedCycle }: PlannedItem,
  { formatAmount }: Formatter,
): string | null {
  if (convertedCycle) {
    const { count, unit } = convertedCycle
    return `Converted from ${formatAmount(source.priceMinor)} every ${count === 1 ? unit : formatCount(count, unit)}`
  }
  return fields.type === 'purchase' && source.end
    ? 'The end date is left out, because this is a purchase'
    : null
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
})
