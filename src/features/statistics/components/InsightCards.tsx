import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Item } from '@/core/domain/item/item.schema'
import { CardButton } from '@/shared/components/controls/CardButton'
import { ItemRow } from '@/shared/components/item/ItemRow'
import { PagedList } from '@/shared/components/layout/PagedList'
import { openItem } from '@/shared/navigation'
import { spacing } from '@/shared/theme/tokens'

interface InsightCardsProps<Insight> {
  insights: readonly Insight[]
  describeInsight: (insight: Insight) => { title: string; detail: string }
}

/** A capped list of cards, each of which states something about an item and opens it. */
export function InsightCards<Insight extends { item: Item }>({
  insights,
  describeInsight,
}: InsightCardsProps<Insight>): ReactNode {
  function renderCard(insight: Insight): ReactNode {
    const { id, categoryId } = insight.item
    const { title, detail } = describeInsight(insight)
    return (
      <CardButton
        key={id}
        label={`${title}. ${detail}`}
        onPress={() => openItem(id)}
        style={styles.card}
      >
        <ItemRow categoryId={categoryId} title={title} detail={detail} />
      </CardButton>
    )
  }

  return (
    <PagedList
      entries={insights}
      initialCount={3}
      renderEntries={(entries) => entries.map(renderCard)}
    />
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
})
