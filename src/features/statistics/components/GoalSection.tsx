import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GoalStatistics } from '@/core/domain/statistics/statistics.overview'
import { ContentSection } from '@/shared/components/layout/ContentSection'
import { AppText } from '@/shared/components/text/AppText'
import { formatCount } from '@/shared/format/phrases'
import { spacing } from '@/shared/theme/tokens'
import { GoalDonut } from './GoalDonut'
import { LegendRow } from './LegendRow'

export function GoalSection({ goals }: { goals: GoalStatistics }): ReactNode {
  return (
    <ContentSection title="Goals">
      <View style={styles.row}>
        <GoalDonut reachedRate={goals.reachedRate} />
        <View style={styles.legend}>
          <LegendRow
            icon="check-circle"
            color="success"
            label="Reached"
            value={String(goals.reachedCount)}
          />
          <LegendRow color="outline" label="Not reached" value={String(goals.notReachedCount)} />
          {goals.notUsedCount > 0 && (
            <AppText variant="label" color="secondaryText">
              {formatCount(goals.notUsedCount, 'item')} not used yet
            </AppText>
          )}
        </View>
      </View>
    </ContentSection>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  legend: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
})
