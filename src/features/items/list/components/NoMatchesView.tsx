import type { ReactNode } from 'react'
import { AppButton } from '@/shared/components/controls/AppButton'
import { StatusView } from '@/shared/components/feedback/StatusView'
import { useItemListStore } from '@/shared/store/stores'

export function NoMatchesView({ areAllArchived }: { areAllArchived: boolean }): ReactNode {
  const resetFilter = useItemListStore((state) => state.resetFilter)

  if (areAllArchived) {
    return (
      <StatusView
        icon="archive-outline"
        title="All your items are archived"
        message="They are hidden from this list, and their history is kept."
      >
        <AppButton
          label="Show archived items"
          onPress={() => resetFilter({ includesArchived: true })}
        />
      </StatusView>
    )
  }
  return (
    <StatusView
      icon="filter-variant"
      title="No items match"
      message="Try fewer filters or other words."
    >
      <AppButton label="Clear filters" onPress={resetFilter} />
    </StatusView>
  )
}
