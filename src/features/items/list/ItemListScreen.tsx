import { type ReactNode, useDeferredValue, useMemo } from 'react'
import { filterItems } from '@/core/domain/item/item.filter'
import { sortItems } from '@/core/domain/item/item.sort'
import { AppButton } from '@/shared/components/controls/AppButton'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { useFocusedSummaries } from '@/shared/hooks/useFocusedSummaries'
import { openNewItem } from '@/shared/navigation'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { useAppStore } from '@/shared/store/stores'
import { AddItemButton } from './components/AddItemButton'
import { ItemCardList } from './components/ItemCardList'
import { ItemListControls } from './components/ItemListControls'
import { ItemListHeader } from './components/ItemListHeader'
import { NoMatchesView } from './components/NoMatchesView'
import { useItemFilter } from './hooks/useItemFilter'

interface ItemListScreenProps {
  /** Offered in the empty state. The route supplies it, because it belongs to another feature. */
  importAction: ReactNode
}

export function ItemListScreen({ importAction }: ItemListScreenProps): ReactNode {
  const { compareNames } = useFormatter()
  const summaries = useFocusedSummaries()
  const sort = useAppStore((state) => state.data.settings.itemSort)
  // Deferred, so that a keystroke in the search field never waits for the list.
  const filter = useDeferredValue(useItemFilter())
  const sortedSummaries = useMemo(
    () => sortItems(summaries, sort, compareNames),
    [summaries, sort, compareNames],
  )
  const visibleSummaries = useMemo(
    () => filterItems(sortedSummaries, filter),
    [sortedSummaries, filter],
  )
  const hasItems = summaries.length > 0
  const hasMatches = visibleSummaries.length > 0

  return (
    <ScreenLayout
      isTab
      isFullWidth
      header={<ItemListHeader canSearch={hasItems} />}
      floatingAction={<AddItemButton />}
    >
      {hasItems ? (
        <ItemListControls matchCount={visibleSummaries.length} />
      ) : (
        <StatusView
          icon="tag-plus-outline"
          title="No items yet"
          message="Add something you bought or subscribe to, and see what each month of use really costs."
        >
          <AppButton label="Add your first item" onPress={openNewItem} />
          {importAction}
        </StatusView>
      )}
      {hasMatches && (
        <ItemCardList summaries={visibleSummaries} orderKey={JSON.stringify([sort, filter])} />
      )}
      {hasItems && !hasMatches && (
        <NoMatchesView
          areAllArchived={!filter.includesArchived && summaries.every(({ item }) => item.archived)}
        />
      )}
    </ScreenLayout>
  )
}
