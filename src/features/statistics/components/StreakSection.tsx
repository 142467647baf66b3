import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ItemSummary } from '@/core/domain/item/item.summary'
import { TextButton } from '@/shared/components/controls/TextButton'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { useColumnCount } from '@/shared/hooks/useColumnCount'
import { spacing } from '@/shared/theme/tokens'
import { MIN_STREAK_TILE_WIDTH, StreakTile } from './StreakTile'

interface StreakSectionProps {
  topStreaks: readonly ItemSummary[]
  itemCount: number
  includesArchived: boolean
}

export function StreakSection({
  topStreaks,
  itemCount,
  includesArchived,
}: StreakSectionProps): ReactNode {
  const { columnCount, onLayout } = useColumnCount(MIN_STREAK_TILE_WIDTH)

  function openRanking(): void {
    router.navigate({
      pathname: '/winstreaks',
      params: { includesArchived: String(includesArchived) },
    })
  }

  return (
    <ContentSection
      title="Winstreaks"
      accessory={
        itemCount > topStreaks.length && <TextButton label="Show all" onPress={openRanking} />
      }
    >
      <View style={styles.grid} onLayout={onLayout}>
        {topStreaks.map((summary, index) => (
          <View key={summary.item.id} style={columnCount > 1 ? styles.halfCell : styles.fullCell}>
            <StreakTile summary={summary} rank={index + 1} />
          </View>
        ))}
      </View>
    </ContentSection>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  halfCell: { width: '50%' },
  fullCell: { width: '100%' },
})
