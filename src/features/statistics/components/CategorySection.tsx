import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { sumBy } from '@/core/domain/common/collection'
import type { CategoryTotal } from '@/core/domain/statistics/statistics.overview'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { PagedList } from '@/shared/components/layout/PagedList'
import { useItemListStore } from '@/shared/store/stores'
import { CategoryBar } from './CategoryBar'

interface CategorySectionProps {
  totals: readonly CategoryTotal[]
  includesArchived: boolean
}

export function CategorySection({ totals, includesArchived }: CategorySectionProps): ReactNode {
  const resetFilter = useItemListStore((state) => state.resetFilter)
  const sumMinor = sumBy(totals, (total) => total.totalPaidMinor)
  const largestMinor = Math.max(...totals.map((total) => total.totalPaidMinor))

  function openItems(categoryId: string | null): void {
    resetFilter({ categoryIds: [categoryId], includesArchived })
    router.navigate('/')
  }

  return (
    <ContentSection title="By category">
      <PagedList
        entries={totals}
        initialCount={8}
        renderEntries={(visibleTotals) =>
          visibleTotals.map((total) => (
            <CategoryBar
              key={String(total.categoryId)}
              total={total}
              share={total.totalPaidMinor / sumMinor}
              barFraction={total.totalPaidMinor / largestMinor}
              onPress={() => openItems(total.categoryId)}
            />
          ))
        }
      />
    </ContentSection>
  )
}
