import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChipRow } from '@/shared/components/controls/ChipRow'
import { IconAction } from '@/shared/components/controls/IconAction'
import { PillChip } from '@/shared/components/controls/PillChip'
import { SplitRow } from '@/shared/components/layout/SplitRow'
import { AppText } from '@/shared/components/text/AppText'
import { formatCount } from '@/shared/format/phrases'
import { useUpdateSettings } from '@/shared/hooks/useUpdateSettings'
import { useAppStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import { SORT_LABELS } from '../itemList.labels'
import { ActiveFilterChips } from './ActiveFilterChips'
import { FilterSheet } from './FilterSheet'
import { SortSheet } from './SortSheet'

export function ItemListControls({ matchCount }: { matchCount: number }): ReactNode {
  const { itemSort, itemViewMode } = useAppStore((state) => state.data.settings)
  const updateSettings = useUpdateSettings()
  const [openSheet, setOpenSheet] = useState<'filter' | 'sort' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const sortLabels = SORT_LABELS[itemSort.key]
  const isGrid = itemViewMode === 'grid'

  return (
    <View style={styles.controls}>
      <SplitRow>
        <ChipRow>
          <PillChip icon="filter-variant" label="Filter" onPress={() => setOpenSheet('filter')} />
          <PillChip
            icon={itemSort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
            label={sortLabels.name}
            accessibilityLabel={`Sort: ${sortLabels.name}, ${sortLabels[itemSort.direction]}`}
            onPress={() => setOpenSheet('sort')}
          />
        </ChipRow>
        <View style={styles.viewControls}>
          <AppText variant="label" color="secondaryText">
            {formatCount(matchCount, 'item')}
          </AppText>
          <IconAction
            icon={isGrid ? 'view-agenda-outline' : 'view-grid-outline'}
            label={isGrid ? 'Show as list' : 'Show as grid'}
            onPress={() => updateSettings({ itemViewMode: isGrid ? 'list' : 'grid' })}
          />
        </View>
      </SplitRow>
      <ActiveFilterChips />
      {openSheet === 'filter' && <FilterSheet matchCount={matchCount} onClose={closeSheet} />}
      {openSheet === 'sort' && <SortSheet onClose={closeSheet} />}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  viewControls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -spacing.md,
  },
})
