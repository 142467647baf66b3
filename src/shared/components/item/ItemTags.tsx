import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { ITEM_TYPE_LABELS, OWNERSHIP_STATUS_LABELS } from '@/core/domain/item/item.labels'
import { getOwnershipStatus } from '@/core/domain/item/item.ownership'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import type { ColorRole } from '@/shared/theme/colors'
import { spacing } from '@/shared/theme/tokens'
import { LabelTag } from './LabelTag'
import { StreakTag } from './StreakTag'

interface ItemTagsProps {
  summary: ItemSummary
  /** The colour of the neutral tags, which must differ from the surface behind them. */
  background?: ColorRole
  style?: StyleProp<ViewStyle>
}

/** The item's type, followed by Paused, Ended, Sold, Gone and Archived where they apply. */
export function listTagLabels({ item, currentMonth }: ItemSummary): string[] {
  return [
    ITEM_TYPE_LABELS[item.type],
    OWNERSHIP_STATUS_LABELS[getOwnershipStatus(item, currentMonth)],
    item.archived ? 'Archived' : null,
  ].filter((label) => label !== null)
}

export function ItemTags({ summary, background, style }: ItemTagsProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      {listTagLabels(summary).map((label, index) => (
        <LabelTag key={index} label={label} background={background} />
      ))}
      <StreakTag streak={summary.metrics.currentStreak} background={background} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
})
