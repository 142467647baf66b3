import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import { memo, type ReactNode, useEffect, useRef } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { useColumnCount } from '@/shared/hooks/useColumnCount'
import { useAppStore } from '@/shared/store/stores'
import { spacing } from '@/shared/theme/tokens'
import { ItemCard } from './ItemCard'
import { ItemTile } from './ItemTile'

const FLOATING_BUTTON_CLEARANCE = 88

const renderCard: ListRenderItem<ItemSummary> = ({ item }) => <ItemCard summary={item} />
const renderTile: ListRenderItem<ItemSummary> = ({ item }) => <ItemTile summary={item} />

const VIEW_MODES = {
  list: { renderItem: renderCard, minColumnWidth: 360 },
  grid: { renderItem: renderTile, minColumnWidth: 160 },
}

interface ItemCardListProps {
  summaries: readonly ItemSummary[]
  /** Identifies the sort and the filter. The list returns to its top when it changes. */
  orderKey: string
}

export const ItemCardList = memo(function ItemCardList({
  summaries,
  orderKey,
}: ItemCardListProps): ReactNode {
  const viewMode = useAppStore((state) => state.data.settings.itemViewMode)
  const { renderItem, minColumnWidth } = VIEW_MODES[viewMode]
  const { columnCount, onLayout } = useColumnCount(minColumnWidth)
  const listRef = useRef<FlashListRef<ItemSummary>>(null)

  useEffect(() => {
    listRef.current?.scrollToTop()
  }, [orderKey])

  return (
    <View style={styles.container} onLayout={onLayout}>
      <FlashList
        key={`${viewMode}-${columnCount}`}
        ref={listRef}
        data={summaries}
        renderItem={renderItem}
        keyExtractor={({ item }) => item.id}
        numColumns={columnCount}
        // Enabled, it follows the first visible card to its new index after a sort.
        maintainVisibleContentPosition={{ disabled: true }}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
})
