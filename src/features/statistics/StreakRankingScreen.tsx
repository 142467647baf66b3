import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { rankByStreak } from '@/core/domain/statistics/statistics.report'
import { ScreenHeader } from '@/shared/components/layout/ScreenHeader'
import { ScreenLayout } from '@/shared/components/layout/ScreenLayout'
import { useColumnCount } from '@/shared/hooks/useColumnCount'
import { useFormatter } from '@/shared/providers/FormatterProvider'
import { spacing } from '@/shared/theme/tokens'
import { MIN_STREAK_TILE_WIDTH, StreakTile } from './components/StreakTile'
import { useCountedSummaries } from './hooks/useCountedSummaries'

export function StreakRankingScreen(): ReactNode {
  const { includesArchived } = useLocalSearchParams<{ includesArchived?: string }>()
  const { compareNames } = useFormatter()
  const { columnCount, onLayout } = useColumnCount(MIN_STREAK_TILE_WIDTH + spacing.lg)
  const summaries = useCountedSummaries(includesArchived === 'true')
  const ranking = useMemo(() => rankByStreak(summaries, compareNames), [summaries, compareNames])

  return (
    <ScreenLayout isFullWidth header={<ScreenHeader title="Winstreaks" leading="back" />}>
      <View style={styles.container} onLayout={onLayout}>
        <FlashList
          key={columnCount}
          data={ranking}
          numColumns={columnCount}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item, index }) => <StreakTile summary={item} rank={index + 1} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </View>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
})
