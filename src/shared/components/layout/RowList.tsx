import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/shared/theme/tokens'
import { RowDivider } from './DividedRows'

interface RowListProps<Row> {
  rows: readonly Row[]
  getKey: (row: Row) => string
  renderRow: (row: Row, index: number) => ReactElement
  header?: ReactElement
}

/** A virtualised list of rows between hairlines, for data of any length. */
export function RowList<Row>({ rows, getKey, renderRow, header }: RowListProps<Row>): ReactNode {
  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ItemSeparatorComponent={RowDivider}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
